import { useTranslation } from 'react-i18next'

import { privacyPolicy, termsOfUse } from '../../legal'
import { settings } from '../device/settings'
import { AppText, ListRow, Page, Section } from '../ui'

export function PrivacyScreen({ navigation }) {
  const { t } = useTranslation()

  const { title, sections } = privacyPolicy(settings.operator)

  return (
    <Page title={title} onBack={navigation.goBack}>
      <ListRow
        icon="delete-outline"
        title={t('deletion.title')}
        description={t('deletion.note')}
        onPress={() => navigation.navigate('Delete')}
      />
      <LegalSections sections={sections} />
    </Page>
  )
}

export function TermsScreen({ navigation }) {
  const { title, sections } = termsOfUse(settings.operator)

  return (
    <Page title={title} onBack={navigation.goBack}>
      <LegalSections sections={sections} />
    </Page>
  )
}

function LegalSections({ sections }) {
  return sections.map(({ title, text }) => (
    <Section key={title} title={title}>
      {text.split('\n\n').map(paragraph => (
        <AppText key={paragraph} selectable>
          {paragraph}
        </AppText>
      ))}
    </Section>
  ))
}
