import { useTranslation } from 'react-i18next'

import { Notice } from '../../../ui'

// Stands in for Google's map, which crashes the app when it has no key.
export function NoMapKeyNotice() {
  const { t } = useTranslation()

  return <Notice isStatic tone="warning" title={t('map.noKey')} text={t('map.noKeyNote')} />
}
