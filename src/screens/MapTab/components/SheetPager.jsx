import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { useStyles } from '../../../styles'
import { AppText, RoundButton } from '../../../ui'

// At the sheet's foot, where it stays under the thumb however tall each report is.
export function SheetPager({ index, total, onChange }) {
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)

  return (
    <View style={styles.root}>
      <RoundButton
        raised
        icon="chevron-left"
        label={t('sheet.previous')}
        disabled={index === 0}
        onPress={() => onChange(index - 1)}
      />
      <AppText variant="button" aria-live="polite">
        {t('sheet.page', { number: index + 1, total })}
      </AppText>
      <RoundButton
        raised
        icon="chevron-right"
        label={t('sheet.next')}
        disabled={index === total - 1}
        onPress={() => onChange(index + 1)}
      />
    </View>
  )
}

const makeStyles = ({ colors, unit }) => ({
  root: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: unit * 2,
    paddingVertical: unit,
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant
  }
})
