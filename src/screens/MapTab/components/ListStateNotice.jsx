import { useTranslation } from 'react-i18next'

import { passesFilter } from '../../../../rules/filters'
import { useNow } from '../../../store/clock'
import { useMapSettings } from '../../../store/map'
import { ActionButton, Notice } from '../../../ui'
import { useListAge } from '../../components/useListAge'

import { FilteredOutNotice } from './FilteredOutNotice'

// Says why there is nothing to show. Only a current list may say that there are no reports.
export function ListStateNotice({ list, isEmpty }) {
  const { t } = useTranslation()
  const { isCurrent } = useListAge(list)
  const [{ filter }] = useMapSettings()
  const now = useNow()

  const { hasList, isFetching, isOffline, isSavedData, refresh } = list

  if (!hasList && isOffline && !isFetching) {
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

  if (hasList && !isEmpty) return null

  const period = { ...filter, type: 'all' }
  const inPeriod = list.reports.filter(report => passesFilter(report, period, now))
  if (hasList && inPeriod.length > 0) return <FilteredOutNotice reports={inPeriod} />
  if (isCurrent) return <Notice icon="paw-off" title={t('map.empty')} text={t('map.emptyNote')} />
  if (isSavedData) return <Notice title={t('map.savedEmpty')} text={t('map.savedEmptyNote')} />
  return <Notice icon="timer-sand" title={t('map.loading')} />
}
