import { Linking } from 'react-native'

import { useTranslation } from 'react-i18next'

import { contactOf } from '../../../../legal'
import { settings } from '../../../device/settings'
import { logError } from '../../../tools/logger'
import { ListRow, Section } from '../../../ui'

const LINKS = [
  { name: 'livestock', icon: 'sheep', url: 'https://naturstyrelsen.dk' },
  { name: 'monitoring', icon: 'binoculars', url: 'https://www.ulveatlas.dk' }
]

export function Contacts() {
  const { t } = useTranslation()

  return (
    <Section title={t('info.contacts')}>
      {LINKS.map(({ name, icon, url }) => (
        <ListRow
          key={name}
          role="link"
          icon={icon}
          title={t(`info.${name}`)}
          description={t(`info.${name}Note`)}
          trailingIcon="open-in-new"
          onPress={() => Linking.openURL(url).catch(logError)}
        />
      ))}
      <ListRow
        icon="email-outline"
        title={t('info.complaints')}
        description={t('info.complaintsNote', { contact: contactOf(settings.operator) })}
      />
    </Section>
  )
}
