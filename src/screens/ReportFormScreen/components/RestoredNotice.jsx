import { useTranslation } from 'react-i18next'

import { ActionButton, Notice } from '../../../ui'

export function RestoredNotice({ form, mayHaveArrived, onDiscard }) {
  const { t } = useTranslation()

  const sentences = [
    t(mayHaveArrived ? 'form.restored.unanswered' : 'form.restored.unsent'),
    form.isPhotoLost && t('form.restored.photoLost')
  ]

  return (
    <Notice
      tone={mayHaveArrived ? 'warning' : 'info'}
      icon="history"
      title={t('form.restored.title')}
      text={sentences.filter(Boolean).join(' ')}
    >
      <ActionButton label={t('form.restored.discard')} onPress={onDiscard} />
    </Notice>
  )
}
