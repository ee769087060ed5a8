import { useTranslation } from 'react-i18next'

import { ActionButton, Notice } from '../../../ui'

// Loading, failed and empty are kept apart: a failed load must never look like no wolves.
export function ListNotices({ list, isEmpty, isAwaitingOwn }) {
  const { t } = useTranslation()

  const { reports, isFetching, isOffline, isFromEarlierLaunch, refresh } = list
  const loading = <Notice icon="timer-sand" title={t('map.loading')} />

  if (!reports) {
    if (isFetching || !isOffline) return loading
    return (
      <Notice
        tone="warning"
        icon="cloud-off-outline"
        title={t('map.failed')}
        text={t('map.failedNote')}
      >
        <ActionButton label={t('general.retry')} onPress={refresh} />
      </Notice>
    )
  }

  if (isOffline) {
    return (
      <Notice
        tone="warning"
        icon="cloud-off-outline"
        title={t('map.offline')}
        text={isAwaitingOwn ? t('map.awaitingOwn') : null}
      />
    )
  }

  if (isAwaitingOwn && isFetching) return <Notice icon="timer-sand" text={t('map.awaitingOwn')} />
  if (!isEmpty) return null
  if (isFromEarlierLaunch) return loading
  return <Notice icon="paw-off" title={t('map.empty')} text={t('map.emptyNote')} />
}
