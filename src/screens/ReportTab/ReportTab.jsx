import { useIsFocused } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { KINDS } from '../../../rules/limits'
import { useDrafts } from '../../store/draft'
import { Hint, Page, Section } from '../../ui'
import { LocationNotice } from '../components/LocationNotice'
import { HelpRow, SafetyCard } from '../components/SafetyCard'

import { DraftItem } from './components/DraftItem'
import { KindButton } from './components/KindButton'

export function ReportTab({ navigation }) {
  const { t } = useTranslation()
  const drafts = useDrafts()
  // The draft of a form that is open over this tab is not waiting to be continued.
  const isFocused = useIsFocused()

  return (
    <Page>
      {isFocused &&
        drafts.map(draft => (
          <DraftItem
            key={draft.id}
            draft={draft}
            onContinue={() => navigation.navigate('ReportForm', { draft })}
          />
        ))}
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
      <HelpRow />
      <Hint>{t('report.anonymous')}</Hint>
    </Page>
  )
}
