import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { NOTES_MAX_LENGTH, OBSERVED_MAX_DAYS_AGO } from '../../../../rules/limits'
import { describeFailure } from '../../../i18n/describe'
import { useStyles } from '../../../styles'
import { ActionButton, Hint, Notice, PageFooter } from '../../../ui'

// Failures that lie in what was entered: trying again cannot help, and an edit clears them.
const ENTRY_FAULTS = ['invalid', 'outside_denmark', 'unreadable_photo', 'too_large', 'photo_gone']
const FINAL_ERRORS = ['blocked', 'not_found']
const FIGURES = { days: OBSERVED_MAX_DAYS_AGO, max: NOTES_MAX_LENGTH }

export function SendFooter({ form, missing, sending, onSend }) {
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)

  const { isSending, failure } = sending
  const isEntryFault = ENTRY_FAULTS.includes(failure?.reason)
  const isFailureCurrent = failure && (!isEntryFault || sending.sentForm === form)
  const canRetry = failure && !isEntryFault && !FINAL_ERRORS.includes(failure.reason)
  const restingLabel = t(canRetry ? 'general.retry' : 'form.send')

  // The button stays where it is while sending, so that a second tap cannot hit "Annullér".
  const button = (
    <ActionButton
      mode="main"
      icon={canRetry ? 'refresh' : 'send'}
      label={isSending ? t('form.sending') : restingLabel}
      busy={isSending}
      disabled={missing.length > 0}
      onPress={onSend}
    />
  )

  return (
    <PageFooter action={button}>
      {isSending && <SendProgress progress={sending.progress} onCancel={sending.cancel} />}
      {isFailureCurrent && <Notice tone="warning" title={describeFailure('form', failure)} />}
      {missing.map(key => (
        <Hint key={key} style={styles.missing}>
          {t(`form.missing.${key}`, FIGURES)}
        </Hint>
      ))}
    </PageFooter>
  )
}

function SendProgress({ progress, onCancel }) {
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)

  const percent = Math.floor(progress * 100)
  const label = percent < 100 ? t('form.progress', { percent }) : t('form.awaitingAnswer')

  return (
    <View style={styles.progress}>
      <View
        role="progressbar"
        accessible
        aria-label={label}
        aria-valuenow={percent}
        style={styles.meter}
      >
        <Hint>{label}</Hint>
        <View style={styles.track}>
          <View style={[styles.sent, { width: `${percent}%` }]} />
        </View>
      </View>
      <ActionButton mode="text" label={t('general.cancel')} onPress={onCancel} />
    </View>
  )
}

const makeStyles = ({ colors, unit }) => ({
  missing: { textAlign: 'center' },
  progress: { flexDirection: 'row', alignItems: 'center', gap: unit },
  meter: { flex: 1, gap: unit / 2 },
  track: { height: 6, borderRadius: 3, overflow: 'hidden', backgroundColor: colors.surfaceVariant },
  sent: { height: '100%', backgroundColor: colors.primary }
})
