import { useEffect, useRef, useState } from 'react'
import { ScrollView, View } from 'react-native'

import { useTranslation } from 'react-i18next'
import BottomSheet from 'react-native-raw-bottom-sheet'

import { appearanceOf } from '../../../../rules/status'
import { useStyles } from '../../../styles'
import { formatAge } from '../../../tools/dates'
import { AppText, Hint, MarkerIcon, Notice, RoundButton } from '../../../ui'
import { useNow } from '../../../store/clock'

import { FlagControl } from './FlagControl'
import { ReportFacts } from './ReportFacts'
import { ReportPhoto } from './ReportPhoto'
import { SheetPager } from './SheetPager'

// Pages through the reports with these `ids`, each as it stands in the live list of `reports`.
export function ReportSheet({ ids, reports, onClose }) {
  const { t } = useTranslation()
  const now = useNow()
  const sheet = useRef(null)
  const [index, setIndex] = useState(0)
  // What lies over the sheet: 'photo', 'question' or null.
  const [cover, setCover] = useState(null)
  const styles = useStyles(makeStyles)

  useEffect(() => sheet.current.open(), [])

  const report = reports.find(({ id }) => id === ids[index])
  const uncover = () => setCover(null)
  if (cover && !report) uncover()

  return (
    // The library can only animate to a fixed height, so the sheet fades in at its content's height.
    <BottomSheet
      ref={sheet}
      draggable
      openDuration={0}
      closeDuration={0}
      customStyles={styles}
      customModalProps={{
        'aria-label': t('sheet.name'),
        inert: cover !== null,
        animationType: 'fade',
        onRequestClose: onClose
      }}
      onClose={onClose}
    >
      <View style={styles.header} onAccessibilityEscape={onClose}>
        {report && <MarkerIcon appearance={appearanceOf(report)} />}
        <View style={styles.titles}>
          <AppText variant="heading" role="heading">
            {t(report ? `kind.${report.kind}` : 'sheet.name')}
          </AppText>
          {report && <Hint variant="caption">{formatAge(report.observedAt, now)}</Hint>}
        </View>
        <RoundButton icon="close" label={t('general.close')} onPress={onClose} />
      </View>
      <ScrollView key={ids[index]} tabIndex={0} contentContainerStyle={styles.body}>
        {report ? (
          <>
            <ReportFacts report={report} />
            {report.photoUrl !== null && (
              <ReportPhoto
                report={report}
                isEnlarged={cover === 'photo'}
                onEnlarge={() => setCover('photo')}
                onShrink={uncover}
              />
            )}
            <Hint>{t('general.disclaimer')}</Hint>
            <FlagControl
              reportId={report.id}
              isAsking={cover === 'question'}
              onAsk={() => setCover('question')}
              onAnswered={uncover}
            />
          </>
        ) : (
          <Notice tone="warning" title={t('sheet.gone')} text={t('sheet.goneNote')} />
        )}
      </ScrollView>
      {ids.length > 1 && <SheetPager index={index} total={ids.length} onChange={setIndex} />}
    </BottomSheet>
  )
}

const makeStyles = ({ colors, unit, insets }) => ({
  wrapper: { backgroundColor: colors.backdrop },
  container: {
    height: 'auto',
    maxHeight: '88%',
    maxWidth: 640,
    alignSelf: 'center',
    paddingBottom: insets.bottom,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    backgroundColor: colors.surface
  },
  draggableIcon: { backgroundColor: colors.outline },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: unit,
    paddingLeft: unit * 1.25,
    paddingRight: unit
  },
  titles: { flex: 1, paddingLeft: unit * 0.75 },
  body: { gap: unit * 1.5, padding: unit * 2 }
})
