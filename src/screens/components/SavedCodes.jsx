import { useState } from 'react'
import { View } from 'react-native'

import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { Divider } from 'react-native-paper'

import { describeFailure } from '../../i18n/describe'
import { useSavedCodes } from '../../store/codes'
import { useForgetCode } from '../../store/forgetCode'
import { formatDateAndClock } from '../../tools/dates'
import {
  ActionButton,
  AppText,
  ConfirmDialog,
  Hint,
  ListRow,
  Notice,
  RoundButton,
  Section
} from '../../ui'

import { useCopy } from '../hooks/useCopy'

const INFO_ONLY = { routes: [{ name: 'Home', params: { screen: 'Info' } }] }

export function SavedCodes({ onDelete }) {
  const { t } = useTranslation()
  const { data: codes, isError, refetch } = useSavedCodes()
  const navigation = useNavigation()
  // The screens start afresh, since the map may still be on the report or hold its id.
  const forgetting = useForgetCode(() => (navigation.getParent() ?? navigation).reset(INFO_ONLY))
  const [codeToForget, setCodeToForget] = useState(null)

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
        <SavedCodeItem key={saved.code} {...saved} onForget={setCodeToForget} onDelete={onDelete} />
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

function SavedCodeItem({ code, kind, createdAt, onForget, onDelete }) {
  const { t } = useTranslation()
  const { outcome, icon, handleCopy } = useCopy(code)

  // A damaged record still has its code.
  const details =
    kind && t('codes.details', { kind: t(`kind.${kind}`), date: formatDateAndClock(createdAt) })

  return (
    <View>
      <ListRow title={<AppText variant="figure">{code}</AppText>} description={outcome ?? details}>
        <RoundButton icon={icon} label={t('code.copyNamed', { code })} onPress={handleCopy} />
      </ListRow>
      <View style={styles.actions}>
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

const styles = { actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' } }
