import { memo, useMemo } from 'react'
import { FlatList, View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { appearanceOf, statusLabelOf } from '../../../../rules/status'
import { NewTag } from '../../../device/map'
import { useNow } from '../../../store/clock'
import { useStyles } from '../../../styles'
import { formatAge } from '../../../tools/dates'
import { AppText, Hint, MarkerIcon, Touchable } from '../../../ui'
import { useStableCallback } from '../../components/map/useStableCallback'
import { describePlace } from '../describeReport'

// Newest first. A row holds no notes and no photo, which may be covered.
export function ReportList({ reports, newIds, ownPosition, onOpen, ...listProps }) {
  const now = useNow()
  const handleOpen = useStableCallback(onOpen)

  const sorted = useMemo(() => [...reports].sort((a, b) => b.observedAt - a.observedAt), [reports])

  return (
    <FlatList
      testID="report-list"
      data={sorted}
      windowSize={5}
      renderItem={({ item }) => (
        <ReportRow
          report={item}
          isNew={newIds.has(item.id)}
          ownPosition={ownPosition}
          now={now}
          onOpen={handleOpen}
        />
      )}
      {...listProps}
    />
  )
}

const ReportRow = memo(function ReportRow({ report, isNew, ownPosition, now, onOpen }) {
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)

  const statusLabel = statusLabelOf(report)
  const wolves = t(`wolves.${report.kind}`, { count: report.wolfCount })
  const title = `${t(`kind.${report.kind}`)} · ${wolves}`
  const status = t(`statusLabel.${statusLabel}`)
  const age = formatAge(report.observedAt, now)
  const place = describePlace(report, ownPosition)
  const label = [isNew && t('list.new'), title, status, age, place].filter(Boolean).join(', ')

  return (
    <Touchable testID="report-row" role="button" aria-label={label} onPress={() => onOpen(report)}>
      <View style={styles.row}>
        <View>
          <MarkerIcon appearance={appearanceOf(report)} />
          {isNew && <NewTag style={styles.tag} />}
        </View>
        <View style={styles.texts}>
          <AppText variant="strong">{title}</AppText>
          <Hint>
            <Hint color={statusLabel === 'disputed' ? 'error' : 'onSurfaceVariant'}>{status}</Hint>
            {` · ${age}`}
          </Hint>
          {place !== '' && <Hint>{place}</Hint>}
        </View>
      </View>
    </Touchable>
  )
})

const makeStyles = ({ colors, unit, insets }) => ({
  row: {
    minHeight: unit * 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: unit * 1.5,
    paddingVertical: unit,
    paddingLeft: insets.left + unit * 1.5,
    paddingRight: insets.right + unit * 2,
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant
  },
  tag: { position: 'absolute', bottom: 0, alignSelf: 'center' },
  texts: { flex: 1 }
})
