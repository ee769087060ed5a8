import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { KILL_OFFSET_METRES } from '../../../../rules/blur'
import { cleanNotes } from '../../../../rules/reportChecks'
import { placeName } from '../../../../rules/placeName'
import { observedAtOf } from '../../../store/drafts'
import { formatDateAndClock } from '../../../tools/dates'
import { ActionButton, Hint, ListRow, Notice, Page } from '../../../ui'
import { WholePhoto } from '../photo/WholePhoto'

// A kill as others will see it, before it is sent.
export function LastLook({ form, isSending, footer, onBack }) {
  const { t } = useTranslation()

  const notes = cleanNotes(form.notes)

  return (
    <Page title={t('form.lastLook.title')} onBack={onBack} footer={footer}>
      <Notice icon="eye-outline" title={t('form.lastLook.public')} text={t('form.lastLook.risk')} />
      <WholePhoto photo={form.photo} />
      <View>
        <ListRow
          icon="map-marker-outline"
          title={placeName(form.place)}
          description={t('form.lastLook.offset', { km: KILL_OFFSET_METRES / 1000 })}
        />
        <ListRow icon="clock-outline" title={formatDateAndClock(observedAtOf(form))} />
        <ListRow icon="paw" title={t('wolves.kill', { count: form.wolfCount })} />
        {notes && <ListRow icon="text" title={notes} />}
      </View>
      <Hint>{t('form.lastLook.notOfficial')}</Hint>
      <ActionButton
        icon="pencil-outline"
        label={t('form.lastLook.edit')}
        disabled={isSending}
        onPress={onBack}
      />
    </Page>
  )
}
