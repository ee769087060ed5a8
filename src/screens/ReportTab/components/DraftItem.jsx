import { useTranslation } from 'react-i18next'

import { observedAtOf } from '../../../store/draft'
import { useMayHaveArrived } from '../../../store/sends'
import { formatWhen } from '../../../tools/dates'
import { ActionButton, Notice } from '../../../ui'

export function DraftItem({ draft, onContinue }) {
  const { t } = useTranslation()
  const mayHaveArrived = useMayHaveArrived(draft.id)

  const title = t('report.draft.title', {
    kind: t(`kind.${draft.kind}`),
    when: formatWhen(observedAtOf(draft))
  })
  const sentences = [
    t(mayHaveArrived ? 'report.draft.unanswered' : 'report.draft.unsent'),
    draft.isUnsaved && t('report.draft.unsaved')
  ]

  return (
    <Notice
      isStatic
      icon="file-edit-outline"
      title={title}
      text={sentences.filter(Boolean).join(' ')}
    >
      <ActionButton mode="main" label={t('report.draft.continue')} onPress={onContinue} />
    </Notice>
  )
}
