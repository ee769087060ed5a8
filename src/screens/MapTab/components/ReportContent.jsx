import { useState } from 'react'

import { useTranslation } from 'react-i18next'

import { ActionButton, AppText, Hint, Notice } from '../../../ui'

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
        <Notice isStatic tone="warning" icon="eye-off-outline" text={t('details.covered')}>
          <ActionButton
            label={t(`details.reveal.${keyOf(parts)}`)}
            onPress={() => setIsRevealed(true)}
          />
        </Notice>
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
