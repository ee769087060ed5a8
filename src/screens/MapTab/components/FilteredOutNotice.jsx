import { useTranslation } from 'react-i18next'

import { describeFailure } from '../../../i18n/describe'
import { useHiddenIds, useHiding } from '../../../store/hidden'
import { useMapSettings } from '../../../store/map'
import { ActionButton, Hint, Notice } from '../../../ui'

// For a view whose `reports` are all of another type or hidden, which is no all-clear.
export function FilteredOutNotice({ reports }) {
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
