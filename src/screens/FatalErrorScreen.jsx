import { useTranslation } from 'react-i18next'

import { ActionButton, Notice, Page } from '../ui'

// Shown in place of the whole app, when it has crashed or was built without a server.
export function FatalErrorScreen({ cause, onRetry }) {
  const { t } = useTranslation()

  return (
    <Page title={t('general.appName')}>
      <Notice tone="warning" title={t(`${cause}.title`)} text={t(`${cause}.text`)} />
      {onRetry && <ActionButton mode="main" label={t('general.retry')} onPress={onRetry} />}
    </Page>
  )
}
