import { useTranslation } from 'react-i18next'

import { RoundButton } from '../../../ui'

import { ButtonGroup } from './ButtonGroup'

export function ZoomButtons({ mapCamera, ...groupProps }) {
  const { t } = useTranslation()
  const { canZoomIn, canZoomOut, zoomIn, zoomOut, showDenmark } = mapCamera

  return (
    <ButtonGroup {...groupProps}>
      <RoundButton icon="plus" label={t('map.zoomIn')} disabled={!canZoomIn} onPress={zoomIn} />
      <RoundButton icon="minus" label={t('map.zoomOut')} disabled={!canZoomOut} onPress={zoomOut} />
      <RoundButton
        icon="fit-to-screen-outline"
        label={t('map.showDenmark')}
        onPress={showDenmark}
      />
    </ButtonGroup>
  )
}
