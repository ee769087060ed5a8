import { View } from 'react-native'

import { useTranslation } from 'react-i18next'
import { ProgressBar } from 'react-native-paper'

import { NOTES_MAX_LENGTH, OBSERVED_MAX_DAYS_AGO } from '../../../../rules/limits'
import { describeFailure } from '../../../i18n/describe'
import { useStyles } from '../../../styles'
import { ActionButton, Hint, Notice, PageFooter } from '../../../ui'
import { useHasPassed } from '../../hooks/useHasPassed'

// Sending the same again cannot help with these. An edit clears their message.
const REJECTIONS = [
  'invalid',
  'outside_denmark',
  'unreadable_photo',
  'too_large',
  'photo_gone',
  'blocked'
]
const FIGURES = { days: OBSERVED_MAX_DAYS_AGO, max: NOTES_MAX_LENGTH }

export function SendFooter({
  form,
  label,
  missing,
  sending,
  mayHaveArrived,
  onSend,
  onSaveForLater
}) {
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)

  const { isSending, failure } = sending
  const isWaitOver = useHasPassed(failure?.retryAt)
  const isRejection = REJECTIONS.includes(failure?.reason)
  const isUnchanged = sending.sentForm === form
  const hasFailed = failure && !isWaitOver && (!isRejection || isUnchanged)
  const canRetry = hasFailed && isUnchanged && !isRejection && failure.reason !== 'not_found'
  const idleLabel = canRetry ? t('general.retry') : label

  const buttons = (
    <>
      {hasFailed && (
        <ActionButton
          icon="content-save-outline"
          label={t('form.leave.save')}
          onPress={onSaveForLater}
        />
      )}
      <ActionButton
        mode="main"
        icon={canRetry ? 'refresh' : 'send'}
        label={isSending ? t('form.sending') : idleLabel}
        busy={isSending}
        disabled={missing.length > 0}
        onPress={onSend}
      />
    </>
  )

  return (
    <PageFooter action={buttons}>
      {isSending && <SendProgress progress={sending.progress} onCancel={sending.cancel} />}
      {hasFailed && (
        <Notice
          tone="warning"
          title={describeFailure('form', failure)}
          text={mayHaveArrived && t('form.mayHaveArrived')}
        />
      )}
      {missing.length > 0 && (
        <View>
          {missing.map(key => (
            <Hint key={key} style={styles.missing}>
              {t(`form.missing.${key}`, FIGURES)}
            </Hint>
          ))}
        </View>
      )}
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
      <View style={styles.meter}>
        <Hint>{label}</Hint>
        {/* In a browser the bar fills its parent's height. */}
        <View>
          <ProgressBar progress={progress} aria-label={label} style={styles.bar} />
        </View>
      </View>
      <ActionButton mode="text" label={t('general.cancel')} onPress={onCancel} />
    </View>
  )
}

const makeStyles = ({ unit }) => ({
  missing: { textAlign: 'center' },
  progress: { flexDirection: 'row', alignItems: 'center', gap: unit },
  meter: { flex: 1, gap: unit / 2 },
  bar: { height: 6, borderRadius: 3 }
})
