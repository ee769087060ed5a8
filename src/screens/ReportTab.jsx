import { View } from 'react-native'

import { useIsFocused } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { KINDS } from '../../rules/limits'
import { placeName } from '../../rules/placeName'
import { observedAtOf, useDrafts } from '../store/drafts'
import { useMayHaveArrived } from '../store/attempts'
import { useStyles } from '../styles'
import { formatWhen } from '../tools/dates'
import { ActionButton, AppText, Hint, Icon, Notice, Page, Section, Touchable } from '../ui'

import { LocationNotice } from './components/LocationNotice'
import { HelpRow, SafetyCard } from './components/SafetyCard'

const VARIANTS = {
  sighting: { icon: 'paw', color: 'onPrimary' },
  kill: { icon: 'close-thick', color: 'onSurface' }
}

export function ReportTab({ navigation }) {
  const { t } = useTranslation()
  // The draft of a form that is open over this tab is not waiting to be continued.
  const isFocused = useIsFocused()

  return (
    <Page>
      {isFocused && <Drafts onContinue={draft => navigation.navigate('ReportForm', { draft })} />}
      <SafetyCard />
      <LocationNotice />
      <Section title={t('report.title')}>
        {KINDS.map(kind => (
          <KindButton
            key={kind}
            kind={kind}
            onPress={() => navigation.navigate('ReportForm', { kind })}
          />
        ))}
      </Section>
      <HelpRow />
      <Hint>{t('report.anonymous')}</Hint>
    </Page>
  )
}

function Drafts({ onContinue }) {
  const drafts = useDrafts()
  return drafts.map(draft => (
    <DraftItem key={draft.id} draft={draft} onContinue={() => onContinue(draft)} />
  ))
}

function DraftItem({ draft, onContinue }) {
  const { t } = useTranslation()
  const mayHaveArrived = useMayHaveArrived(draft.id)

  const title = t('report.draft.title', {
    kind: t(`kind.${draft.kind}`),
    when: formatWhen(observedAtOf(draft))
  })
  const sentences = [
    draft.place && placeName(draft.place),
    t(mayHaveArrived ? 'report.draft.unanswered' : 'report.draft.unsent'),
    draft.isUnsaved && t('report.draft.unsaved')
  ]

  return (
    <Notice
      isStatic
      icon="file-edit-outline"
      title={title}
      text={sentences.filter(Boolean).join('\n')}
    >
      <ActionButton mode="main" label={t('report.draft.continue')} onPress={onContinue} />
    </Notice>
  )
}

function KindButton({ kind, onPress }) {
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)

  const { icon, color } = VARIANTS[kind]

  return (
    <Touchable
      borderless
      role="button"
      aria-label={t(`kind.${kind}`)}
      accessibilityHint={t(`report.${kind}`)}
      style={[styles.root, styles[kind]]}
      onPress={onPress}
    >
      <View style={styles.content}>
        <Icon name={icon} color={color} size={36} />
        <View style={styles.texts}>
          <AppText variant="heading" color={color}>
            {t(`kind.${kind}`)}
          </AppText>
          <AppText color={color}>{t(`report.${kind}`)}</AppText>
        </View>
        <Icon name="chevron-right" color={color} />
      </View>
    </Touchable>
  )
}

const makeStyles = ({ colors, unit, radius }) => ({
  root: { minHeight: 104, justifyContent: 'center', borderRadius: radius * 1.5 },
  sighting: { backgroundColor: colors.primary },
  kill: { borderWidth: 1, borderColor: colors.outline, backgroundColor: colors.surface },
  content: { flexDirection: 'row', alignItems: 'center', gap: unit * 1.5, padding: unit * 2 },
  texts: { flex: 1 }
})
