import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { DAYS_ON_MAP } from '../../rules/limits'
import { placeName } from '../../rules/placeName'
import { appearanceOf } from '../../rules/status'
import { DAY } from '../../rules/time'
import { useNow } from '../store/clock'
import { useStyles } from '../styles'
import { formatWhen } from '../tools/dates'
import { ActionButton, AppText, Hint, Notice, Page, useAnnouncement } from '../ui'
import { AppearanceRow } from './components/AppearanceRow'
import { useCopy } from './hooks/useCopy'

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
      <View>
        <AppText variant="heading" role="heading" style={styles.centred}>
          {heading}
        </AppText>
        {receipt.report && (
          <AppText color="onSurfaceVariant" style={styles.centred}>
            {placeName(receipt.report)}
          </AppText>
        )}
      </View>
      {receipt.edits && (
        <Notice
          tone={receipt.edits === 'included' ? 'info' : 'warning'}
          title={t('receipt.earlier')}
          text={t(`receipt.edits.${receipt.edits}`)}
        />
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

// The marker that the report gets. `report` is null if the server found it too old for the map.
function MarkerOutcome({ report, onShowOnMap }) {
  const { t } = useTranslation()
  const now = useNow()

  const leavesMapAt = report && report.observedAt + DAYS_ON_MAP * DAY
  if (!report || leavesMapAt <= now) {
    return (
      <Notice
        isStatic
        icon="map-marker-off-outline"
        text={t('receipt.tooOld', { days: DAYS_ON_MAP })}
      />
    )
  }

  const appearance = appearanceOf(report)
  const name = t(`appearance.${appearance}.name`)

  return (
    <>
      <AppearanceRow appearance={appearance} title={t('receipt.marker', { name })} />
      {leavesMapAt - now < DAY && (
        <Notice
          isStatic
          icon="clock-outline"
          text={t('receipt.leavesSoon', { days: DAYS_ON_MAP, when: formatWhen(leavesMapAt) })}
        />
      )}
      <ActionButton
        mode="main"
        icon="map-outline"
        label={t('receipt.showOnMap')}
        onPress={onShowOnMap}
      />
    </>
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
