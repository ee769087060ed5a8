import { Linking } from 'react-native'

import { useTranslation } from 'react-i18next'

import { contactOf } from '../../../../legal'
import { settings } from '../../../device/settings'
import { logError } from '../../../tools/logger'
import { ListRow, Section } from '../../../ui'
import { HelpRow } from '../../components/SafetyCard'

const MONITORING_URL = 'https://www.ulveatlas.dk'

export function Contacts() {
  const { t } = useTranslation()

  return (
    <Section title={t('info.contacts')}>
      <HelpRow />
      <ListRow
        role="link"
        icon="binoculars"
        title={t('info.monitoring')}
        description={t('info.monitoringNote')}
        trailingIcon="open-in-new"
        onPress={() => Linking.openURL(MONITORING_URL).catch(logError)}
      />
      <ListRow
        icon="email-outline"
        title={t('info.complaints')}
        description={t('info.complaintsNote', { contact: contactOf(settings.operator) })}
      />
    </Section>
  )
}
