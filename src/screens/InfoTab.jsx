import { Linking } from 'react-native'

import { useTranslation } from 'react-i18next'

import { contactOf } from '../../legal'
import { version } from '../../package.json'
import { DAYS_ON_MAP } from '../../rules/limits'
import { APPEARANCES } from '../../rules/status'
import { settings } from '../device/settings'
import { logError } from '../tools/logger'
import { AppText, Hint, ListRow, Page, PageFooter, Section } from '../ui'

import { AppearanceRow } from './components/AppearanceRow'
import { HiddenReports } from './components/HiddenReports'
import { HelpRow, SafetyCard } from './components/SafetyCard'
import { SavedCodes } from './components/SavedCodes'
import { useComplaint } from './hooks/useComplaint'
import { useConfirmedDeletion } from './hooks/useConfirmedDeletion'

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

const MONITORING_URL = 'https://www.ulveatlas.dk'

function Contacts() {
  const { t } = useTranslation()
  const { complain, notice } = useComplaint()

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
        trailingIcon={null}
        onPress={complain}
      />
      {notice}
    </Section>
  )
}
