import { useTranslation } from 'react-i18next'

import { KINDS } from '../../../rules/limits'
import { Hint, Page, Section } from '../../ui'
import { LocationNotice } from '../components/LocationNotice'
import { SafetyCard } from '../components/SafetyCard'

import { KindButton } from './components/KindButton'

export function ReportTab({ navigation }) {
  const { t } = useTranslation()

  return (
    <Page>
      <SafetyCard />
      <LocationNotice />
      <Section title={t('report.title')}>
        {KINDS.map(kind => (
          <KindButton
            key={kind}
            kind={kind}
            onPress={() => navigation.navigate('ReportForm', { kind })}
          />
        ))}
      </Section>
      <Hint>{t('report.anonymous')}</Hint>
    </Page>
  )
}
