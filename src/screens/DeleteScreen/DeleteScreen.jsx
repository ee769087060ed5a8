import { useState } from 'react'

import { useTranslation } from 'react-i18next'

import { CODE_LENGTH, isCode } from '../../../rules/code'
import { ActionButton, AppText, Page, PageFooter } from '../../ui'
import { SavedCodes } from '../components/SavedCodes'
import { useConfirmedDeletion } from '../hooks/useConfirmedDeletion'

import { CodeField } from './components/CodeField'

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
