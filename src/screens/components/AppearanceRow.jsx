import { useTranslation } from 'react-i18next'

import { FLAGS_TO_DISPUTE } from '../../../rules/limits'
import { ListRow, MarkerIcon } from '../../ui'

export function AppearanceRow({ appearance, title }) {
  const { t } = useTranslation()

  return (
    <ListRow
      leading={<MarkerIcon appearance={appearance} />}
      title={title ?? t(`appearance.${appearance}.name`)}
      description={t(`appearance.${appearance}.meaning`, { flags: FLAGS_TO_DISPUTE })}
    />
  )
}
