import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { placeName } from '../../../../rules/placeName'
import { statusLabelOf } from '../../../../rules/status'
import { useStyles } from '../../../styles'
import { formatDateAndClock } from '../../../tools/dates'
import { AppText, Hint, Icon, useAnnouncement } from '../../../ui'
import { describeSurroundings } from '../describeReport'

const STATUS_ICONS = {
  verified: 'check-circle-outline',
  unverified: 'minus-circle-outline',
  disputed: 'help-circle'
}

export function ReportFacts({ report, ownPosition }) {
  const { t } = useTranslation()

  const statusLabel = statusLabelOf(report)
  const isDisputed = statusLabel === 'disputed'
  const color = isDisputed ? 'error' : undefined
  const surroundings = describeSurroundings(report, ownPosition)
  useAnnouncement(isDisputed ? t('sheet.disputed') : null)

  return (
    <>
      <Fact icon={STATUS_ICONS[statusLabel]} color={color}>
        <AppText variant="strong" color={color}>
          {t(`statusLabel.${statusLabel}`)}
        </AppText>
        {isDisputed && <Hint>{t('sheet.disputed')}</Hint>}
      </Fact>
      <Fact icon="clock-outline">
        <AppText>{formatDateAndClock(report.observedAt)}</AppText>
      </Fact>
      <Fact icon="paw">
        <AppText>{t(`wolves.${report.kind}`, { count: report.wolfCount })}</AppText>
      </Fact>
      <Fact icon="map-marker-outline">
        <AppText>{placeName(report)}</AppText>
        {surroundings !== '' && <Hint>{surroundings}</Hint>}
        {report.placedByHand && <Hint>{t('sheet.placedByHand')}</Hint>}
      </Fact>
    </>
  )
}

export function Fact({ icon, color, children }) {
  const styles = useStyles(makeStyles)

  return (
    <View style={styles.fact}>
      <Icon name={icon} color={color} size={22} />
      <View style={styles.texts}>{children}</View>
    </View>
  )
}

const makeStyles = ({ unit }) => ({
  fact: { flexDirection: 'row', gap: unit * 2, paddingLeft: unit / 2 },
  texts: { flex: 1 }
})
