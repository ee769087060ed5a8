import { useTranslation } from 'react-i18next'

import { version } from '../../../package.json'
import { DAYS_ON_MAP } from '../../../rules/limits'
import { APPEARANCES } from '../../../rules/status'
import { AppText, Hint, ListRow, Page, PageFooter, Section } from '../../ui'
import { AppearanceRow } from '../components/AppearanceRow'
import { HiddenReports } from '../components/HiddenReports'
import { SafetyCard } from '../components/SafetyCard'
import { SavedCodes } from '../components/SavedCodes'
import { useConfirmedDeletion } from '../hooks/useConfirmedDeletion'

import { Contacts } from './components/Contacts'

export function InfoTab({ navigation }) {
  const { t } = useTranslation()
  const { askToDelete, dialog, notice } = useConfirmedDeletion()

  return (
    <Page footer={notice && <PageFooter>{notice}</PageFooter>}>
      <Section title={t('info.about')}>
        <AppText>{t('info.aboutText', { days: DAYS_ON_MAP })}</AppText>
        <Hint>{t('general.disclaimer')}</Hint>
        <ListRow
          icon="shield-lock-outline"
          title={t('info.privacy')}
          description={t('info.privacyNote')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          icon="file-document-outline"
          title={t('info.terms')}
          description={t('info.termsNote')}
          onPress={() => navigation.navigate('Terms')}
        />
      </Section>
      <SavedCodes onDelete={askToDelete} />
      <HiddenReports />
      <SafetyCard />
      <Contacts />
      <Section title={t('info.markers')}>
        {APPEARANCES.map(appearance => (
          <AppearanceRow key={appearance} appearance={appearance} />
        ))}
        <Hint>{t('info.groups')}</Hint>
      </Section>
      <Section title={t('info.more')}>
        <ListRow
          icon="database-outline"
          title={t('info.credits')}
          description={t('info.creditsText')}
        />
        <ListRow icon="tag-outline" title={t('info.version')} description={version} />
      </Section>
      {dialog}
    </Page>
  )
}
