import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { statusLabelOf } from '../../../../rules/status'
import { useStyles } from '../../../styles'
import { formatDateAndClock } from '../../../tools/dates'
import { AppText, Hint, Icon, useAnnouncement } from '../../../ui'

const STATUS_ICONS = {
  verified: 'check-circle-outline',
  unverified: 'minus-circle-outline',
  disputed: 'help-circle'
}

export function ReportFacts({ report }) {
  const { t } = useTranslation()

  const statusLabel = statusLabelOf(report)
  const isDisputed = statusLabel === 'disputed'
  const color = isDisputed ? 'error' : undefined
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
      {report.notes !== null && (
        <Fact icon="text">
          <AppText selectable>{report.notes}</AppText>
        </Fact>
      )}
    </>
  )
}

function Fact({ icon, color, children }) {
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
