import { termsOfUse } from '../../../legal'
import { settings } from '../../device/settings'
import { Page } from '../../ui'
import { LegalSections } from '../components/LegalSections'

export function TermsScreen({ navigation }) {
  const { title, sections } = termsOfUse(settings.operator)

  return (
    <Page title={title} onBack={navigation.goBack}>
      <LegalSections sections={sections} />
    </Page>
  )
}
