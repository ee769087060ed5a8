import { useTranslation } from 'react-i18next'

import { passesFilter } from '../../../../rules/filters'
import { isWithin, nearestFirst } from '../../../../rules/geography'
import { describeFailure } from '../../../i18n/describe'
import { useNow } from '../../../store/clock'
import { useHiddenIds, useHiding } from '../../../store/hidden'
import { useMapSettings, useShownReports } from '../../../store/map'
import { ActionButton, Hint, Notice } from '../../../ui'
import { useListAge } from '../../hooks/useListAge'
import { describeDistance } from '../describeReport'

// Says why there is nothing to show within `bounds`. Only a current list may say that the period has
// no reports.
export function ListStateNotice({ list, bounds, ownPosition, onShowDenmark }) {
  const { t } = useTranslation()
  const { isCurrent } = useListAge(list)
  const [{ filter }] = useMapSettings()
  const shown = useShownReports()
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

  // Of every type, hidden or not, so that a filter never gives a false all-clear.
  const period = { ...filter, type: 'all' }
  const inPeriod = hasList ? list.reports.filter(report => passesFilter(report, period, now)) : []
  const inView = inPeriod.filter(report => isWithin(report, bounds))
  if (inView.length > 0) return <FilteredOutNotice reports={inView} />

  if (inPeriod.length > 0) {
    const nearest = ownPosition && nearestFirst(shown, ownPosition)[0]
    const text = nearest
      ? t(filter.type === 'all' ? 'map.nearest' : 'map.nearestOfType', {
          distance: describeDistance(ownPosition, nearest),
          name: t(`map.types.${filter.type}.name`)
        })
      : t('map.emptyNote')
    return (
      <Notice icon="map-marker-distance" title={t('list.empty')} text={text}>
        <ActionButton label={t('map.showDenmark')} onPress={onShowDenmark} />
      </Notice>
    )
  }

  if (isCurrent) return <Notice icon="paw-off" title={t('map.empty')} text={t('map.emptyNote')} />
  if (isSavedData) return <Notice title={t('map.savedEmpty')} text={t('map.savedEmptyNote')} />
  return <Notice icon="timer-sand" title={t('map.loading')} />
}

// For a view whose `reports` are all of another type or hidden, which is no all-clear.
function FilteredOutNotice({ reports }) {
  const { t } = useTranslation()
  const [{ filter }, updateSettings] = useMapSettings()
  const hiddenIds = useHiddenIds()
  const { unhide, failure } = useHiding()

  const count = reports.filter(({ id }) => !hiddenIds.includes(id)).length
  if (count > 0) {
    const name = t(`map.types.${filter.type}.name`)
    return (
      <Notice icon="filter-outline" text={t('map.filteredOut', { count, name })}>
        <ActionButton
          label={t('map.showAll')}
          onPress={() => updateSettings({ filter: { ...filter, type: 'all' } })}
        />
      </Notice>
    )
  }

  return (
    <Notice icon="eye-off-outline" text={t('map.allHidden', { count: reports.length })}>
      {failure && <Hint>{describeFailure('hidden', failure)}</Hint>}
      <ActionButton
        label={t('map.showAll')}
        onPress={() => reports.forEach(({ id }) => unhide(id))}
      />
    </Notice>
  )
}
