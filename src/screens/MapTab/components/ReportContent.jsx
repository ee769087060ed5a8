import { useState } from 'react'

import { useTranslation } from 'react-i18next'

import { AppText, Hint, Touchable } from '../../../ui'

import { Fact } from './ReportFacts'
import { ReportPhoto } from './ReportPhoto'

// The first letter decides a text's direction. These are Latin to Armenian, and Hebrew to Arabic.
const FIRST_LETTER = /[a-z\u00c0-\u058f]|([\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc])/i
const RIGHT_TO_LEFT = { writingDirection: 'rtl', textAlign: 'right' }

const directionOf = text => FIRST_LETTER.exec(text)?.[1] && RIGHT_TO_LEFT

// A report's notes and photo. While it is `covered`, neither is shown or fetched before a tap.
export function ReportContent({ report }) {
  const { t } = useTranslation()
  const [isRevealed, setIsRevealed] = useState(false)

  const { notes, photoUrl, covered, redacted } = report
  const parts = [notes !== null && 'notes', photoUrl !== null && 'photo'].filter(Boolean)
  const isCovered = covered && parts.length > 0 && !isRevealed
  const keyOf = names => (names.length > 1 ? 'both' : names[0])

  return (
    <>
      {redacted.length > 0 && (
        <Fact icon="eraser">
          <Hint>{t(`details.redacted.${keyOf(redacted)}`)}</Hint>
        </Fact>
      )}
      {isCovered && (
        <Fact icon="eye-off-outline">
          <Hint>{t('details.covered')}</Hint>
          <Touchable role="button" style={styles.reveal} onPress={() => setIsRevealed(true)}>
            <Hint style={styles.link}>{t(`details.reveal.${keyOf(parts)}`)}</Hint>
          </Touchable>
        </Fact>
      )}
      {!isCovered && notes !== null && (
        <Fact icon="text">
          <AppText selectable style={directionOf(notes)}>
            {notes}
          </AppText>
        </Fact>
      )}
      {!isCovered && photoUrl !== null && <ReportPhoto report={report} />}
    </>
  )
}

// The way past the cover is a plain link, since a button would invite the look.
const styles = {
  reveal: { alignSelf: 'flex-start', justifyContent: 'center', minHeight: 48 },
  link: { textDecorationLine: 'underline' }
}
