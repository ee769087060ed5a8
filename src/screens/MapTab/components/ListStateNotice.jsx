import { useTranslation } from 'react-i18next'

import { passesFilter } from '../../../../rules/filters'
import { isWithin, metresBetween } from '../../../../rules/geography'
import { useNow } from '../../../store/clock'
import { useMapSettings } from '../../../store/map'
import { ActionButton, Notice } from '../../../ui'
import { useListAge } from '../../components/useListAge'
import { describeDistance } from '../describeReport'

import { FilteredOutNotice } from './FilteredOutNotice'

const nearestTo = (position, reports) =>
  reports.reduce((nearest, report) =>
    metresBetween(position, report) < metresBetween(position, nearest) ? report : nearest
  )

// Says why there is nothing to show within `bounds`. Only a current list may say that the period has
// no reports.
export function ListStateNotice({ list, bounds, isEmpty, ownPosition, onShowDenmark }) {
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

  // Of every type, hidden or not, so that a filter never gives a false all-clear.
  const period = { ...filter, type: 'all' }
  const inPeriod = hasList ? list.reports.filter(report => passesFilter(report, period, now)) : []
  const inView = inPeriod.filter(report => isWithin(report, bounds))
  if (inView.length > 0) return <FilteredOutNotice reports={inView} />

  if (inPeriod.length > 0) {
    const distance = ownPosition && describeDistance(ownPosition, nearestTo(ownPosition, inPeriod))
    return (
      <Notice
        icon="map-marker-distance"
        title={t('list.empty')}
        text={distance ? t('map.nearest', { distance }) : t('map.emptyNote')}
      >
        <ActionButton label={t('map.showDenmark')} onPress={onShowDenmark} />
      </Notice>
    )
  }

  if (isCurrent) return <Notice icon="paw-off" title={t('map.empty')} text={t('map.emptyNote')} />
  if (isSavedData) return <Notice title={t('map.savedEmpty')} text={t('map.savedEmptyNote')} />
  return <Notice icon="timer-sand" title={t('map.loading')} />
}
