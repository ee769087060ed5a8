import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { useStyles } from '../../styles'
import { ActionButton, AppText, Hint, Notice, Page, useAnnouncement } from '../../ui'
import { useCopy } from '../components/useCopy'

import { MarkerOutcome } from './components/MarkerOutcome'

export function ReceiptScreen({ navigation, route }) {
  const { receipt } = route.params
  const { t } = useTranslation()
  const { outcome, icon, handleCopy } = useCopy(receipt.code)
  const styles = useStyles(makeStyles)

  const heading = t(`receipt.sent.${receipt.kind}`)
  const spokenCode = t('code.spoken', { letters: [...receipt.code].join(', ') })
  useAnnouncement(`${heading}. ${spokenCode}`)

  const handleShowOnMap = () =>
    navigation.popTo('Home', { screen: 'Map', params: { reportId: receipt.reportId } })

  return (
    <Page title={t('receipt.title')} onBack={navigation.goBack}>
      <AppText variant="heading" role="heading" style={styles.centred}>
        {heading}
      </AppText>
      {receipt.edits && (
        <Notice title={t('receipt.earlier')} text={t(`receipt.edits.${receipt.edits}`)} />
      )}
      <View style={styles.card}>
        <Hint>{t('receipt.code')}</Hint>
        <AppText
          selectable
          variant="code"
          testID="code"
          accessibilityLabel={spokenCode}
          style={styles.code}
        >
          {receipt.code}
        </AppText>
        <ActionButton icon={icon} label={outcome ?? t('code.copy')} onPress={handleCopy} />
      </View>
      <Notice
        isStatic={receipt.isSaved}
        tone="warning"
        icon="key-outline"
        title={t('receipt.warning')}
        text={t(receipt.isSaved ? 'receipt.saved' : 'receipt.notSaved')}
      />
      <MarkerOutcome report={receipt.report} onShowOnMap={handleShowOnMap} />
    </Page>
  )
}

const makeStyles = ({ colors, unit, radius }) => ({
  centred: { textAlign: 'center' },
  card: {
    alignItems: 'center',
    gap: unit,
    padding: unit * 2,
    borderRadius: radius * 1.5,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface
  },
  code: { letterSpacing: 6, paddingLeft: 6 }
})
