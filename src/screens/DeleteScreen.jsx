import { useEffect, useRef, useState } from 'react'

import { useTranslation } from 'react-i18next'
import { OtpInput } from 'react-native-otp-entry'

import { CODE_ALPHABET, CODE_LENGTH, isCode, normaliseCode } from '../../rules/code'
import { useAppTheme, useStyles } from '../styles'
import { ActionButton, AppText, Notice, Page, PageFooter } from '../ui'

import { SavedCodes } from './components/SavedCodes'
import { useConfirmedDeletion } from './hooks/useConfirmedDeletion'

export function DeleteScreen({ navigation }) {
  const { t } = useTranslation()
  const [code, setCode] = useState('')
  const { askToDelete, dialog, notice } = useConfirmedDeletion({
    onDeleted: deleted => setCode(typed => (typed === deleted ? '' : typed))
  })

  return (
    <Page
      title={t('deletion.title')}
      onBack={navigation.goBack}
      footer={notice && <PageFooter>{notice}</PageFooter>}
    >
      <AppText>{t('deletion.intro', { length: CODE_LENGTH })}</AppText>
      <CodeField code={code} onChange={setCode} />
      <ActionButton
        mode="danger"
        icon="delete-outline"
        label={t('deletion.action')}
        disabled={!isCode(code)}
        onPress={() => askToDelete(code)}
      />
      <SavedCodes onDelete={askToDelete} />
      {dialog}
    </Page>
  )
}

function CodeField({ code, onChange }) {
  const { t } = useTranslation()
  const { colors } = useAppTheme()
  const theme = useStyles(makeTheme)
  const boxes = useRef(null)
  const [error, setError] = useState(null)

  useEffect(() => {
    boxes.current.setValue(code)
  }, [code])

  // Replaces the library's handling, which drops a paste with a space in it.
  const handleChangeText = typed => {
    const entered = withoutEarlierText(normaliseCode(typed), code)
    const newError = findError(entered)
    if (newError) return setError(newError)

    // The message outlasts the next keystroke, or someone who types quickly would never see it.
    if (entered === '' || entered.length === CODE_LENGTH) setError(null)
    onChange(entered)
  }

  return (
    <>
      <OtpInput
        ref={boxes}
        numberOfDigits={CODE_LENGTH}
        type="alphanumeric"
        autoFocus={false}
        focusColor={colors.primary}
        theme={theme}
        textProps={{ allowFontScaling: false }}
        textInputProps={{
          'aria-label': t('deletion.field'),
          autoCapitalize: 'characters',
          autoComplete: 'off',
          autoCorrect: false,
          textContentType: 'none',
          maxLength: undefined,
          onChangeText: handleChangeText
        }}
      />
      {error && <Notice tone="warning" text={t(`deletion.${error}`, { length: CODE_LENGTH })} />}
    </>
  )
}

// A whole code that is pasted into a field with text in it replaces that text.
function withoutEarlierText(entered, earlier) {
  const pastedLength = entered.length - earlier.length
  if (pastedLength < CODE_LENGTH) return entered

  // The caret is nearly always at the end, so the search for it starts there.
  for (let caret = earlier.length; caret >= 0; caret--) {
    const rest = entered.slice(0, caret) + entered.slice(caret + pastedLength)
    if (rest === earlier) return entered.slice(caret, caret + pastedLength)
  }
  return entered
}

// A longer text is refused whole, since its first six letters could be someone else's code.
function findError(entered) {
  if (entered.length > CODE_LENGTH) return 'tooLong'
  return [...entered].every(character => CODE_ALPHABET.includes(character)) ? null : 'lookAlike'
}

const makeTheme = ({ colors, type, unit, radius }) => ({
  containerStyle: { gap: unit / 2 },
  pinCodeContainerStyle: {
    flex: 1,
    height: 64,
    borderRadius: radius,
    borderColor: colors.outline,
    backgroundColor: colors.surface
  },
  focusedPinCodeContainerStyle: { borderWidth: 2 },
  pinCodeTextStyle: { ...type.figure, color: colors.onSurface }
})
