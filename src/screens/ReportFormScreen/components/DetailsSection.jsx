import { AccessibilityInfo, TextInput, View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { NOTES_MAX_LENGTH, WOLF_COUNT } from '../../../../rules/limits'
import { notesLength } from '../../../../rules/reportChecks'
import { isRealPosition } from '../../../../rules/photoMatch'
import { describeSpan } from '../../../i18n/describe'
import { isPlacedByHand, observedAtOf } from '../../../store/drafts'
import { useAppTheme, useStyles } from '../../../styles'
import { formatDistance } from '../../../tools/numbers'
import { ActionButton, AppText, Hint, ListRow, Notice, RoundButton, Section } from '../../../ui'
import { isSameMoment, matchOf } from '../formChecks'
import { photoTimeOf, withFields, withPhotoTime } from '../formUpdates'
import { PhotoField } from '../photo/PhotoField'

export function DetailsSection({ form, photoInput, isTyping, onChange, onTypingChange }) {
  const { t } = useTranslation()

  const { kind, wolfCount, photo, notes } = form

  return (
    <Section title={t(`form.details.${kind}`)}>
      <CountField
        kind={kind}
        count={wolfCount}
        onChange={count => onChange(withFields, { wolfCount: count })}
      />
      <PhotoField isRequired={kind === 'kill'} photo={photo} input={photoInput}>
        {photo && <MatchPreview form={form} onUseTime={() => onChange(withPhotoTime)} />}
      </PhotoField>
      <NotesField
        notes={notes}
        isTyping={isTyping}
        onChange={text => onChange(withFields, { notes: text })}
        onTypingChange={onTypingChange}
      />
    </Section>
  )
}

function CountField({ kind, count, onChange }) {
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)

  const handleStep = newCount => {
    onChange(newCount)
    AccessibilityInfo.announceForAccessibility(t(`wolves.${kind}`, { count: newCount }))
  }

  return (
    <ListRow icon="paw" title={t(`form.count.${kind}`)}>
      <View style={styles.stepper}>
        <RoundButton
          raised
          repeats
          icon="minus"
          label={t('form.count.fewer')}
          disabled={count <= WOLF_COUNT.min}
          onPress={() => handleStep(count - 1)}
        />
        <AppText variant="figure" testID="wolf-count" style={styles.count}>
          {count}
        </AppText>
        <RoundButton
          raised
          repeats
          icon="plus"
          label={t('form.count.more')}
          disabled={count >= WOLF_COUNT.max}
          onPress={() => handleStep(count + 1)}
        />
      </View>
    </ListRow>
  )
}

// Whether the server will verify the report.
function MatchPreview({ form, onUseTime }) {
  const { t } = useTranslation()

  const photoTime = photoTimeOf(form.photo)

  return (
    <Notice {...describeMatch(form, t)}>
      {photoTime && !isSameMoment(photoTime, observedAtOf(form)) && (
        <ActionButton label={t('form.match.useTime')} onPress={onUseTime} />
      )}
    </Notice>
  )
}

function describeMatch(form, t) {
  const outcome = t(`form.match.unverified.${form.kind}`)
  if (isPlacedByHand(form)) return { text: `${t('form.match.byHand')} ${outcome}` }

  const match = matchOf(form)
  if (match.verified) {
    return {
      icon: 'check-circle-outline',
      title: t('form.match.yes'),
      text: t('form.match.yesNote')
    }
  }

  const reasons = findReasons(form.photo.exif, match, t)
  if (reasons.length === 0) return { text: t('form.match.awaitingPlace') }
  return { tone: 'warning', title: t('form.match.no'), text: [...reasons, outcome].join(' ') }
}

function findReasons(exif, { placeMatches, timeMatches, metresApart, msApart }, t) {
  const hasPlace = isRealPosition(exif)
  const hasTime = msApart !== null
  if (!hasPlace && !hasTime) return [t('form.match.noMetadata')]

  return [
    !hasPlace && t('form.match.noPlace'),
    metresApart !== null &&
      !placeMatches &&
      t('form.match.far', { distance: formatDistance(metresApart) }),
    !hasTime && t('form.match.noTime'),
    hasTime && !timeMatches && t('form.match.apart', { span: describeSpan(msApart) })
  ].filter(Boolean)
}

// No `maxLength`: it counts an emoji as two, and would cut a pasted note without a word.
function NotesField({ notes, isTyping, onChange, onTypingChange }) {
  const { t } = useTranslation()
  const { colors } = useAppTheme()
  const styles = useStyles(makeStyles)

  const length = notesLength(notes)
  const isTooLong = length > NOTES_MAX_LENGTH

  return (
    <>
      <TextInput
        multiline
        allowFontScaling={false}
        aria-label={t('form.notes.label')}
        placeholder={t('form.notes.placeholder')}
        placeholderTextColor={colors.onSurfaceVariant}
        value={notes}
        style={[styles.input, isTooLong && styles.tooLong]}
        onChangeText={onChange}
        onFocus={() => onTypingChange(true)}
        onBlur={() => onTypingChange(false)}
      />
      {(isTyping || notes !== '') && (
        <View style={styles.underNotes}>
          <Hint>{t('form.notes.public')}</Hint>
          <Hint color={isTooLong ? 'error' : 'onSurfaceVariant'}>
            {t('form.notes.counter', { length, max: NOTES_MAX_LENGTH })}
          </Hint>
        </View>
      )}
    </>
  )
}

const makeStyles = ({ colors, type, unit, radius, fontScale }) => ({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  count: { minWidth: unit * 6, textAlign: 'center' },
  // A fixed height keeps all of the field above the keyboard; longer notes scroll inside it.
  input: {
    ...type.body,
    height: 104 * Math.min(fontScale, 1.5),
    padding: unit * 1.5,
    textAlignVertical: 'top',
    borderRadius: radius,
    borderWidth: 1,
    borderColor: colors.outline,
    color: colors.onSurface,
    backgroundColor: colors.surface
  },
  tooLong: { borderColor: colors.error },
  underNotes: { gap: unit / 2 }
})
