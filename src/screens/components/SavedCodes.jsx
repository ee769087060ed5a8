import { useState } from 'react'
import { View } from 'react-native'

import { useIsFocused, useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { Divider } from 'react-native-paper'

import { MAX_SEND_MS } from '../../../rules/limits'
import { appearanceOf, statusLabelOf } from '../../../rules/status'
import { describeFailure } from '../../i18n/describe'
import { useSavedCodes } from '../../store/codes'
import { useForgetCode } from '../../store/forgetCode'
import { useReports } from '../../store/reports'
import { formatDateAndClock } from '../../tools/dates'
import {
  ActionButton,
  AppText,
  ConfirmDialog,
  Hint,
  ListRow,
  MarkerIcon,
  Notice,
  RoundButton,
  Section
} from '../../ui'

import { useCopy } from '../hooks/useCopy'

const INFO_ONLY = { routes: [{ name: 'Home', params: { screen: 'Info' } }] }

export function SavedCodes({ onDelete }) {
  const { t } = useTranslation()
  const { data: codes, isError, refetch } = useSavedCodes()
  const list = useReports(useIsFocused() && codes?.length > 0)
  const navigation = useNavigation()
  const stack = navigation.getParent() ?? navigation
  // The screens start afresh, since the map may still be on the report or hold its id.
  const forgetting = useForgetCode(() => stack.reset(INFO_ONLY))
  const [codeToForget, setCodeToForget] = useState(null)

  const handleOpen = reportId =>
    stack.popTo('Home', { screen: 'Map', params: { reportId, opensSheet: true } })

  const handleForget = () => {
    setCodeToForget(null)
    forgetting.mutate(codes.find(({ code }) => code === codeToForget))
  }

  return (
    <Section title={t('codes.title')}>
      {isError && (
        <Notice tone="warning" text={t('codes.unreadable')}>
          <ActionButton label={t('general.retry')} onPress={() => refetch()} />
        </Notice>
      )}
      {forgetting.isError && (
        <Notice
          tone="warning"
          text={describeFailure('codes', forgetting.error)}
          onClose={forgetting.reset}
        />
      )}
      {codes?.length === 0 && <Hint>{t('codes.none')}</Hint>}
      {codes?.map(saved => (
        <SavedCodeItem
          key={saved.code}
          saved={saved}
          list={list}
          onOpen={handleOpen}
          onForget={setCodeToForget}
          onDelete={onDelete}
        />
      ))}
      {codeToForget && (
        <ConfirmDialog
          title={t('codes.forgetQuestion', { code: codeToForget })}
          text={t('codes.forgetWarning')}
          confirmLabel={t('codes.forgetConfirm')}
          onCancel={() => setCodeToForget(null)}
          onConfirm={handleForget}
        />
      )}
    </Section>
  )
}

function SavedCodeItem({ saved, list, onOpen, onForget, onDelete }) {
  const { t } = useTranslation()
  const { code, reportId, kind, createdAt } = saved
  const { outcome, icon, handleCopy } = useCopy(code)

  const report = list.reports.find(({ id }) => id === reportId)
  // A list that was fetched before the send had ended says nothing of the report.
  const isGone = !report && list.listedIds !== null && list.confirmedAt > createdAt + MAX_SEND_MS
  // A damaged record still has its code.
  const details =
    kind && t('codes.details', { kind: t(`kind.${kind}`), date: formatDateAndClock(createdAt) })

  return (
    <View>
      <ListRow
        leading={report && <MarkerIcon appearance={appearanceOf(report)} />}
        title={<AppText variant="figure">{code}</AppText>}
        description={outcome ?? details}
        onPress={report && (() => onOpen(reportId))}
      >
        <View style={styles.state}>
          {report && <ReportState report={report} />}
          {isGone && <Hint>{t('codes.state.gone')}</Hint>}
        </View>
      </ListRow>
      <View style={styles.actions}>
        <RoundButton icon={icon} label={t('code.copyNamed', { code })} onPress={handleCopy} />
        <ActionButton
          mode="text"
          label={t('codes.forget')}
          spokenLabel={t('codes.forgetNamed', { code })}
          onPress={() => onForget(code)}
        />
        <ActionButton
          mode="dangerText"
          label={t('codes.delete')}
          spokenLabel={t('codes.deleteNamed', { code })}
          onPress={() => onDelete(code)}
        />
      </View>
      <Divider />
    </View>
  )
}

function ReportState({ report }) {
  const { t } = useTranslation()
  const statusLabel = statusLabelOf(report)
  const { covered, redacted } = report

  return (
    <>
      <AppText variant="strong" color={statusLabel === 'disputed' ? 'error' : undefined}>
        {t(`statusLabel.${statusLabel}`)}
      </AppText>
      {covered && <Hint>{t('codes.state.covered')}</Hint>}
      {redacted.length > 0 && (
        <Hint>{t(`details.redacted.${redacted.length > 1 ? 'both' : redacted[0]}`)}</Hint>
      )}
    </>
  )
}

const styles = {
  state: { width: '100%' },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end'
  }
}
