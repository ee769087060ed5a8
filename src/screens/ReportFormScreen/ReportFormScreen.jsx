import { useState } from 'react'
import { Keyboard } from 'react-native'

import { useTranslation } from 'react-i18next'

import { KILL_OFFSET_METRES } from '../../../rules/blur'
import { useLocationAccess } from '../../store/location'
import { useSend } from '../../store/sends'
import { ActionButton, Notice, Page } from '../../ui'

import { CountField } from './components/CountField'
import { FieldLock } from './components/FieldLock'
import { LeaveGuard } from './components/LeaveGuard'
import { NotesField } from './components/NotesField'
import { PhotoField } from './components/PhotoField'
import { PositionField } from './components/PositionField'
import { SendFooter } from './components/SendFooter'
import { TimeField } from './components/TimeField'
import { useForm } from './useForm'
import { useReceiptRedirect } from './useReceiptRedirect'
import { findMissing } from './validation'

// Opened with the `kind` of a new report, or with the `draft` of one that the system cut short.
export function ReportFormScreen({ navigation, route }) {
  const { t } = useTranslation()
  const { access } = useLocationAccess()
  const { form, isFilled, change, locating, picking } = useForm(route.params)
  const sending = useSend(form.id)
  const isDone = useReceiptRedirect(form.id, sending.receipt)
  const [isTyping, setIsTyping] = useState(false)

  const missing = findMissing(form, {
    access,
    isLocating: locating.isPending,
    isPicking: picking.isPending
  })

  const handleSend = () => {
    Keyboard.dismiss()
    sending.send(form)
  }

  return (
    <Page
      title={t(`form.title.${form.kind}`)}
      onBack={navigation.goBack}
      keepsEndInView={isTyping}
      footer={<SendFooter form={form} missing={missing} sending={sending} onSend={handleSend} />}
    >
      <FieldLock isLocked={sending.isSending}>
        {route.params.draft && (
          <Notice icon="history" title={t('form.restored.title')} text={t('form.restored.text')}>
            <ActionButton label={t('form.restored.discard')} onPress={navigation.goBack} />
          </Notice>
        )}
        {form.kind === 'kill' && (
          <Notice
            isStatic
            icon="eye-outline"
            title={t('form.killNotice.title')}
            text={t('form.killNotice.text', { offset: KILL_OFFSET_METRES / 1000 })}
          />
        )}
        <PositionField fix={form.fix} access={access} locating={locating} />
        <TimeField time={form.observedAt} onChange={observedAt => change({ observedAt })} />
        <CountField
          kind={form.kind}
          count={form.wolfCount}
          onChange={wolfCount => change({ wolfCount })}
        />
        <PhotoField form={form} picking={picking} onChange={change} />
        <NotesField
          kind={form.kind}
          notes={form.notes}
          onChange={notes => change({ notes })}
          onFocusChange={setIsTyping}
        />
      </FieldLock>
      <LeaveGuard formId={form.id} isGuarding={isFilled && !isDone} onDiscard={sending.cancel} />
    </Page>
  )
}
