import { memo, useMemo } from 'react'
import { FlatList, View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { nearestFirst } from '../../../../rules/geography'
import { placeName } from '../../../../rules/placeName'
import { appearanceOf, statusLabelOf } from '../../../../rules/status'
import { NewTag } from '../../../device/map'
import { useNow } from '../../../store/clock'
import { useStyles } from '../../../styles'
import { formatAge } from '../../../tools/dates'
import { AppText, Hint, MarkerIcon, Touchable } from '../../../ui'
import { describeSurroundings } from '../describeReport'

// Newest first, unless `isNearestFirst`. A row holds no notes and no photo, which may be covered.
export const ReportList = memo(function ReportList({
  reports,
  newIds,
  ownPosition,
  isNearestFirst,
  onOpen,
  ...listProps
}) {
  const now = useNow()

  const sorted = useMemo(
    () =>
      isNearestFirst
        ? nearestFirst(reports, ownPosition)
        : [...reports].sort((a, b) => b.observedAt - a.observedAt),
    [reports, isNearestFirst, ownPosition]
  )

  return (
    <FlatList
      testID="report-list"
      data={sorted}
      initialNumToRender={6}
      windowSize={5}
      renderItem={({ item }) => (
        <ReportRow
          report={item}
          isNew={newIds.has(item.id)}
          ownPosition={ownPosition}
          now={now}
          onOpen={onOpen}
        />
      )}
      {...listProps}
    />
  )
})

const ReportRow = memo(function ReportRow({ report, isNew, ownPosition, now, onOpen }) {
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)

  const statusLabel = statusLabelOf(report)
  const wolves = t(`wolves.${report.kind}`, { count: report.wolfCount })
  const title = `${t(`kind.${report.kind}`)} · ${wolves}`
  const status = t(`statusLabel.${statusLabel}`)
  const age = formatAge(report.observedAt, now)
  const place = placeName(report)
  const surroundings = describeSurroundings(report, ownPosition)
  const label = [isNew && t('list.new'), title, place, status, age, surroundings]
    .filter(Boolean)
    .join(', ')

  return (
    <Touchable testID="report-row" role="button" aria-label={label} onPress={() => onOpen(report)}>
      <View style={styles.row}>
        <View>
          <MarkerIcon appearance={appearanceOf(report)} />
          {isNew && <NewTag style={styles.tag} />}
        </View>
        <View style={styles.texts}>
          <AppText variant="strong">{title}</AppText>
          <AppText>{place}</AppText>
          <Hint>
            <Hint color={statusLabel === 'disputed' ? 'error' : 'onSurfaceVariant'}>{status}</Hint>
            {` · ${age}`}
          </Hint>
          {surroundings !== '' && <Hint>{surroundings}</Hint>}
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
