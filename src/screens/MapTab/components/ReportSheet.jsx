import { memo, useCallback, useMemo, useState } from 'react'
import { ScrollView, View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { appearanceOf } from '../../../../rules/status'
import { useNow } from '../../../store/clock'
import { useHiddenIds } from '../../../store/hidden'
import { useStyles } from '../../../styles'
import { formatAge } from '../../../tools/dates'
import { MarkerIcon, Notice, RoundButton } from '../../../ui'

import { Layer } from './Layer'
import { ReportDetails } from './ReportDetails'
import { ReportList } from './ReportList'
import { Sheet } from './Sheet'

// One report, or a pile as a list whose rows open each. It follows the live list of `reports`.
export const ReportSheet = memo(function ReportSheet({
  ids,
  reports,
  newIds,
  ownPosition,
  maxHeight,
  onClose
}) {
  const { t } = useTranslation()
  const now = useNow()
  const hiddenIds = useHiddenIds()
  const isPile = ids.size > 1
  const [openId, setOpenId] = useState(isPile ? null : [...ids][0])
  const styles = useStyles(makeStyles)

  const selected = useMemo(() => reports.filter(({ id }) => ids.has(id)), [ids, reports])
  const pile = useMemo(
    () => selected.filter(({ id }) => !hiddenIds.includes(id)),
    [selected, hiddenIds]
  )

  const report = selected.find(({ id }) => id === openId)
  const handleOpen = useCallback(({ id }) => setOpenId(id), [])
  const backToPile = isPile && openId ? () => setOpenId(null) : undefined

  const describeHeader = () => {
    if (!openId && pile.length > 0)
      return { title: t('sheet.pile', { count: pile.length }), subtitle: t('sheet.order') }
    if (!report) return { title: t('sheet.name') }
    return { title: t(`kind.${report.kind}`), subtitle: formatAge(report.observedAt, now) }
  }

  const leading = (
    <>
      {backToPile && <RoundButton icon="arrow-left" label={t('sheet.back')} onPress={backToPile} />}
      {report && !backToPile && <MarkerIcon appearance={appearanceOf(report)} />}
    </>
  )

  return (
    <Sheet
      {...describeHeader()}
      label={t('sheet.name')}
      leading={leading}
      maxHeight={maxHeight}
      onRequestClose={backToPile}
      onClose={onClose}
    >
      <View style={styles.body}>
        {isPile && (
          <Layer isHidden={Boolean(openId)} style={!openId && styles.inFlow}>
            <ReportList
              reports={pile}
              newIds={newIds}
              ownPosition={ownPosition}
              onOpen={handleOpen}
            />
          </Layer>
        )}
        {!openId && pile.length === 0 && (
          <View style={styles.details}>
            {selected.length > 0 ? (
              <Notice icon="eye-off-outline" title={t('hidden.done')} text={t('hidden.doneNote')} />
            ) : (
              <Notice tone="warning" title={t('sheet.gone')} text={t('sheet.goneNote')} />
            )}
          </View>
        )}
        {openId && (
          <ScrollView tabIndex={0} contentContainerStyle={styles.details}>
            <ReportDetails id={openId} report={report} ownPosition={ownPosition} />
          </ScrollView>
        )}
      </View>
    </Sheet>
  )
})

const makeStyles = ({ unit }) => ({
  body: { flexShrink: 1 },
  inFlow: { position: 'relative', flexShrink: 1 },
  details: { gap: unit * 1.5, padding: unit * 2, paddingTop: unit }
})
