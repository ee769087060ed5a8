import { useTranslation } from 'react-i18next'

import { AppText, Page, Section } from '../ui'

import { CallButton, SafetyCard } from './components/SafetyCard'

// docs/phones.md names the sources, which must be checked before each release.
const NUMBERS = { livestock: '30 34 15 30', injuredWolf: '1812' }

export function HelpScreen({ navigation }) {
  const { t } = useTranslation()

  return (
    <Page title={t('help.title')} onBack={navigation.goBack}>
      {Object.entries(NUMBERS).map(([name, number]) => (
        <Section key={name} title={t(`help.${name}.title`)}>
          <AppText variant="strong">{t(`help.${name}.warning`)}</AppText>
          <AppText>{t(`help.${name}.text`)}</AppText>
          <CallButton mode="main" number={number} />
        </Section>
      ))}
      <SafetyCard />
    </Page>
  )
}
