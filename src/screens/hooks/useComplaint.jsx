import { Linking } from 'react-native'

import { useMutation } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'

import { contactOf } from '../../../legal'
import { copyText } from '../../device/clipboard'
import { settings } from '../../device/settings'
import { logError } from '../../tools/logger'
import { ActionButton, Notice } from '../../ui'

const REFERENCE_LENGTH = 8
const EMAIL = /^(?:mailto:)?([^\s@:/]+)@([^\s@:/?]+)$/i
const WEB_PAGE = /^https?:\/\/\S+$/i

// Resolves to false if the contact is no e-mail address, or the phone has no mail app.
async function openMail(contact, subject) {
  const address = EMAIL.exec(contact)?.slice(1).map(encodeURIComponent).join('@')
  if (!address) return false
  const url = `mailto:${address}?subject=${encodeURIComponent(subject)}`
  return Linking.openURL(url).then(
    () => true,
    () => false
  )
}

// `complain` opens a mail to the operator, or else copies the contact and the subject, which has the
// report's `reference`. `notice` then says what to do. With no `reportId` it is a general complaint.
export function useComplaint(reportId) {
  const { t } = useTranslation()
  const contact = settings.operator.contact?.trim() ?? ''
  const reference = reportId?.slice(0, REFERENCE_LENGTH).toUpperCase()
  const values = { context: reference && 'about', reference, contact: contactOf(settings.operator) }

  const { mutate, reset, data, isError, isSuccess } = useMutation({
    mutationFn: async () => {
      const subject = t('complaint.subject', values)
      if (await openMail(contact, subject)) return { isCopied: false }
      await copyText(`${contact}\n${subject}`.trim())
      return { isCopied: true }
    }
  })

  // It also follows an opened mail, since a browser does not tell whether one was.
  const notice = (isSuccess || isError) && (
    <Notice
      icon={data?.isCopied ? 'content-copy' : 'email-outline'}
      title={t('complaint.howTo', values)}
      text={data?.isCopied ? t('complaint.copied', values) : null}
      onClose={reset}
    >
      {WEB_PAGE.test(contact) && (
        <ActionButton
          icon="open-in-new"
          label={t('complaint.openPage')}
          onPress={() => Linking.openURL(contact).catch(logError)}
        />
      )}
    </Notice>
  )

  return { reference, notice, complain: () => mutate() }
}
