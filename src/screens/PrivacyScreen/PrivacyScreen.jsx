import { useTranslation } from 'react-i18next'

import { GRID_METRES, KILL_OFFSET_METRES } from '../../../rules/blur'
import { DAYS_KEPT, DAYS_ON_MAP } from '../../../rules/limits'
import { MATCH_HOURS, MATCH_METRES } from '../../../rules/photoMatch'
import { settings } from '../../device/settings'
import { AppText, ListRow, Page, Section } from '../../ui'

const FIGURES = {
  gridMetres: GRID_METRES,
  offsetKm: KILL_OFFSET_METRES / 1000,
  matchKm: MATCH_METRES / 1000,
  matchHours: MATCH_HOURS,
  daysOnMap: DAYS_ON_MAP,
  daysKept: DAYS_KEPT
}

export function PrivacyScreen({ navigation }) {
  const { t } = useTranslation()

  const operator = [settings.operator.name, settings.operator.contact].filter(Boolean).join('\n')

  return (
    <Page title={t('privacy.title')} onBack={navigation.goBack}>
      <ListRow
        icon="delete-outline"
        title={t('deletion.title')}
        description={t('deletion.note')}
        onPress={() => navigation.navigate('Delete')}
      />
      {t('privacy.sections', { returnObjects: true, ...FIGURES }).map(({ title, text }) => (
        <Section key={title} title={title}>
          <AppText>{text}</AppText>
        </Section>
      ))}
      <Section title={t('privacy.operator')}>
        <AppText selectable>{operator || t('privacy.noOperator')}</AppText>
        <AppText>{t('privacy.complaint')}</AppText>
      </Section>
    </Page>
  )
}
