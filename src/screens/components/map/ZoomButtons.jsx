import { useTranslation } from 'react-i18next'

import { ButtonGroup } from './ButtonGroup'
import { MapButton } from './MapButton'

export function ZoomButtons({ mapCamera, ...groupProps }) {
  const { t } = useTranslation()
  const { canZoomIn, canZoomOut, zoomIn, zoomOut, showDenmark } = mapCamera

  return (
    <ButtonGroup {...groupProps}>
      <MapButton
        repeats
        icon="plus"
        label={t('map.zoomIn')}
        disabled={!canZoomIn}
        onPress={zoomIn}
      />
      <MapButton
        repeats
        icon="minus"
        label={t('map.zoomOut')}
        disabled={!canZoomOut}
        onPress={zoomOut}
      />
      <MapButton icon="fit-to-screen-outline" label={t('map.showDenmark')} onPress={showDenmark} />
    </ButtonGroup>
  )
}
