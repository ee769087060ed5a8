import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { useSavedCodes } from '../../store/codes'
import { formatDateAndClock } from '../../tools/dates'
import { ActionButton, AppText, Hint, ListRow, Notice, RoundButton, Section } from '../../ui'

import { useCopy } from './useCopy'

export function SavedCodes({ onDelete }) {
  const { t } = useTranslation()
  const { data: codes, isError, refetch } = useSavedCodes()

  return (
    <Section title={t('codes.title')}>
      {isError && (
        <Notice tone="warning" text={t('codes.unreadable')}>
          <ActionButton label={t('general.retry')} onPress={() => refetch()} />
        </Notice>
      )}
      {codes?.length === 0 && <Hint>{t('codes.none')}</Hint>}
      {codes?.map(saved => (
        <SavedCodeItem key={saved.code} {...saved} onDelete={onDelete} />
      ))}
    </Section>
  )
}

function SavedCodeItem({ code, kind, createdAt, onDelete }) {
  const { t } = useTranslation()
  const { isCopied, handleCopy } = useCopy(code)

  // A damaged record still has its code.
  const details =
    kind && t('codes.details', { kind: t(`kind.${kind}`), date: formatDateAndClock(createdAt) })

  return (
    <ListRow
      title={<AppText variant="figure">{code}</AppText>}
      description={isCopied ? t('code.copied') : details}
    >
      <View style={{ flexDirection: 'row' }}>
        <RoundButton
          icon={isCopied ? 'check' : 'content-copy'}
          label={t('code.copyNamed', { code })}
          onPress={handleCopy}
        />
        <RoundButton
          icon="delete-outline"
          color="error"
          label={t('codes.delete', { code })}
          onPress={() => onDelete(code)}
        />
      </View>
    </ListRow>
  )
}
