import { useState } from 'react'

import { useTranslation } from 'react-i18next'

import { KILL_OFFSET_METRES } from '../../../rules/blur'
import { useNow } from '../../store/clock'
import { observedAtOf } from '../../store/draft'
import { useLocationAccess } from '../../store/location'
import { useMayHaveArrived, useSend } from '../../store/sends'
import { Notice, Page } from '../../ui'

import { CountField } from './components/CountField'
import { FieldLock } from './components/FieldLock'
import { LeaveGuard } from './components/LeaveGuard'
import { NotesField } from './components/NotesField'
import { PhotoField } from './components/PhotoField'
import { PlaceField } from './components/PlaceField'
import { RestoredNotice } from './components/RestoredNotice'
import { SendDialog } from './components/SendDialog'
import { SendFooter } from './components/SendFooter'
import { TimeField } from './components/TimeField'
import { withEdit, withoutPlace, withPhoto, withTime } from './formUpdates'
import { useDraftSaving } from './useDraftSaving'
import { useForm } from './useForm'
import { useMapChoice } from './useMapChoice'
import { useReceiptRedirect } from './useReceiptRedirect'
import { useSendSteps } from './useSendSteps'
import { findMissing } from './validation'

// Opened with the `kind` of a new report, or with a `draft` to continue.
export function ReportFormScreen({ navigation, route }) {
  const { t } = useTranslation()
  const now = useNow()
  const { access } = useLocationAccess()
  const { form, setForm, isFilled, locating, picking } = useForm(route.params)
  const sending = useSend(form.id)
  const mayHaveArrived = useMayHaveArrived(form.id)
  const hasReceipt = useReceiptRedirect(form.id, sending.receipt)
  const hasDraft = isFilled && !hasReceipt
  const { saveForLater, discard } = useDraftSaving({
    form,
    setForm,
    isEnabled: hasDraft,
    isPicking: picking.isPending
  })
  const [isTyping, setIsTyping] = useState(false)

  const change = (update, ...values) => setForm(current => update(current, ...values))
  const openMap = useMapChoice(form, setForm)
  const steps = useSendSteps({ form, setForm, onSend: sending.send, onOpenMap: openMap })

  const missing = findMissing(form, {
    access,
    isLocating: locating.isPending,
    isPicking: picking.isPending
  })

  return (
    <Page
      title={t(`form.title.${form.kind}`)}
      onBack={navigation.goBack}
      keepsEndInView={isTyping}
      footer={<SendFooter form={form} missing={missing} sending={sending} onSend={steps.start} />}
    >
      <FieldLock isLocked={sending.isSending}>
        {route.params.draft && (
          <RestoredNotice
            form={form}
            mayHaveArrived={mayHaveArrived}
            onDiscard={navigation.goBack}
          />
        )}
        {form.kind === 'kill' && (
          <Notice
            isStatic
            icon="eye-outline"
            title={t('form.killNotice.title')}
            text={t('form.killNotice.text', { offset: KILL_OFFSET_METRES / 1000 })}
          />
        )}
        <PlaceField
          form={form}
          now={now}
          access={access}
          locating={locating}
          onOpenMap={openMap}
          onClearPlace={() => change(withoutPlace)}
        />
        <TimeField
          time={observedAtOf(form)}
          now={now}
          onChange={time => change(withTime, 'picker', time)}
        />
        <CountField
          kind={form.kind}
          count={form.wolfCount}
          onChange={wolfCount => change(withEdit, { wolfCount })}
        />
        <PhotoField
          form={form}
          picking={picking}
          onRemove={() => change(withPhoto, null)}
          onUseTime={time => change(withTime, 'photo', time)}
        />
        <NotesField
          kind={form.kind}
          notes={form.notes}
          onChange={notes => change(withEdit, { notes })}
          onFocusChange={setIsTyping}
        />
      </FieldLock>
      {steps.step && <SendDialog form={form} now={now} steps={steps} />}
      <LeaveGuard
        isGuarding={hasDraft}
        mayHaveArrived={mayHaveArrived || sending.isSending}
        onLeave={sending.cancel}
        onSave={saveForLater}
        onDiscard={discard}
      />
    </Page>
  )
}
