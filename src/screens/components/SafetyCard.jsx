import { Linking } from 'react-native'

import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { logError } from '../../tools/logger'
import { ActionButton, ListRow, Notice } from '../../ui'

export function SafetyCard() {
  const { t } = useTranslation()

  return (
    <Notice isStatic tone="warning" title={t('safety.title')} text={t('safety.text')}>
      <CallButton number="112" />
    </Notice>
  )
}

export function CallButton({ number, mode }) {
  const { t } = useTranslation()

  // This fails on a tablet with no dialler. No message is needed, since the button shows the number.
  const handleCall = () => Linking.openURL(`tel:${number.replaceAll(' ', '')}`).catch(logError)

  return (
    <ActionButton
      mode={mode}
      icon="phone"
      label={t('safety.call', { number })}
      onPress={handleCall}
    />
  )
}

export function HelpRow() {
  const { t } = useTranslation()
  const navigation = useNavigation()

  return (
    <ListRow
      icon="sheep"
      title={t('help.row')}
      description={t('help.rowNote')}
      onPress={() => navigation.navigate('Help')}
    />
  )
}
