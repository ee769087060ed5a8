import { TextInput } from 'react-native'

import { useTranslation } from 'react-i18next'

import { NOTES_MAX_LENGTH } from '../../../../rules/limits'
import { notesLength } from '../../../../rules/notes'
import { useAppTheme, useStyles } from '../../../styles'
import { Hint, Section } from '../../../ui'

// No `maxLength`: it counts an emoji as two, and would cut a pasted note without a word.
export function NotesField({ kind, notes, onChange, onFocusChange }) {
  const { t } = useTranslation()
  const { colors } = useAppTheme()
  const styles = useStyles(makeStyles)

  const length = notesLength(notes)
  const isTooLong = length > NOTES_MAX_LENGTH

  return (
    <Section title={t('form.notes.title')}>
      <Hint>{t('form.notes.public')}</Hint>
      <TextInput
        multiline
        allowFontScaling={false}
        aria-label={t('form.notes.label')}
        placeholder={t(`form.notes.placeholder.${kind}`)}
        placeholderTextColor={colors.onSurfaceVariant}
        value={notes}
        style={[styles.input, isTooLong && styles.tooLong]}
        onChangeText={onChange}
        onFocus={() => onFocusChange(true)}
        onBlur={() => onFocusChange(false)}
      />
      <Hint color={isTooLong ? 'error' : 'onSurfaceVariant'} style={styles.counter}>
        {t('form.notes.counter', { length, max: NOTES_MAX_LENGTH })}
      </Hint>
    </Section>
  )
}

const makeStyles = ({ colors, type, unit, radius, fontScale }) => ({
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
  counter: { textAlign: 'right' }
})
