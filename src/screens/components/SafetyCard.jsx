import { Linking } from 'react-native'

import { useTranslation } from 'react-i18next'
import { logError } from '../../tools/logger'

import { ActionButton, Notice } from '../../ui'

// This fails on a tablet with no dialler. No message is needed, since the button shows the number.
const handleCall = () => Linking.openURL('tel:112').catch(logError)

export function SafetyCard() {
  const { t } = useTranslation()

  return (
    <Notice isStatic tone="warning" title={t('safety.title')} text={t('safety.text')}>
      <ActionButton icon="phone" label={t('safety.call')} onPress={handleCall} />
    </Notice>
  )
}
