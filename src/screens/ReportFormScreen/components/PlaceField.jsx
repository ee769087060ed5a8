import { useTranslation } from 'react-i18next'

import { GRID_METRES } from '../../../../rules/blur'
import { settings } from '../../../device/settings'
import { isPlacedByHand } from '../../../store/draft'
import { ActionButton, Hint, ListRow, Section } from '../../../ui'
import { isRecentFix } from '../doubts'

import { FixStatus } from './FixStatus'

export function PlaceField({ form, now, access, locating, onOpenMap, onClearPlace }) {
  const { t } = useTranslation()

  const { fix, place } = form
  const isByHand = isPlacedByHand(form)
  const idleLabel = t(fix ? 'form.position.takeAgain' : 'form.position.take')
  const fixNote = !fix || isRecentFix(fix, now) ? 'form.position.note' : 'form.position.oldNote'

  return (
    <Section title={t('form.place.title')}>
      {isByHand && (
        <ListRow
          icon="map-marker-outline"
          title={t(`form.place.${place.source}`)}
          description={t('form.place.byHandNote')}
        >
          <ActionButton mode="text" label={t('form.place.clear')} onPress={onClearPlace} />
        </ListRow>
      )}
      <FixStatus fix={fix} access={access} error={locating.error} isUsed={!isByHand} />
      <ActionButton
        mode={fix ? 'outlined' : 'main'}
        icon="crosshairs-gps"
        label={locating.isPending ? t('form.position.taking') : idleLabel}
        busy={locating.isPending}
        onPress={() => locating.mutate()}
      />
      <Hint>{t(isByHand ? 'form.position.unusedNote' : fixNote, { grid: GRID_METRES })}</Hint>
      {settings.hasMapKey && (
        <ActionButton
          icon="map-search-outline"
          label={t('form.place.choose')}
          onPress={onOpenMap}
        />
      )}
    </Section>
  )
}
