import { useEffect, useRef, useState } from 'react'

import { useTranslation } from 'react-i18next'
import { OtpInput } from 'react-native-otp-entry'

import { CODE_ALPHABET, CODE_LENGTH, normaliseCode } from '../../../../rules/code'
import { useAppTheme, useStyles } from '../../../styles'
import { Notice } from '../../../ui'

export function CodeField({ code, onChange }) {
  const { t } = useTranslation()
  const { colors } = useAppTheme()
  const theme = useStyles(makeTheme)
  const boxes = useRef(null)
  const [refusal, setRefusal] = useState(null)

  useEffect(() => {
    boxes.current.setValue(code)
  }, [code])

  // Replaces the library's handling, which drops a paste with a space in it.
  const handleChangeText = typed => {
    const entered = normaliseCode(typed)
    const fault = findFault(entered)
    setRefusal(fault)
    if (!fault) onChange(entered)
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
      {refusal && (
        <Notice tone="warning" text={t(`deletion.${refusal}`, { length: CODE_LENGTH })} />
      )}
    </>
  )
}

// A longer text is refused whole, since its first six letters could be someone else's code.
function findFault(entered) {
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
