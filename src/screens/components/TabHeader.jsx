import { View } from 'react-native'

import { MaterialTopTabBar } from '@react-navigation/material-top-tabs'
import { useTranslation } from 'react-i18next'

import { useLateReceipts } from '../../store/sends'
import { useStyles } from '../../styles'
import { ActionButton, Notice, TitleBar } from '../../ui'

// The bar over the three tabs. Its subtitle is the map's count, which the map tab sets as an option.
export function TabHeader(tabBarProps) {
  const { t } = useTranslation()
  const { receipts, markShown } = useLateReceipts()
  const styles = useStyles(makeStyles)

  const { descriptors, state, navigation } = tabBarProps
  const [late] = receipts

  const handleOpenReceipt = () => {
    markShown(late.key)
    navigation.navigate('Receipt', { receipt: late })
  }

  return (
    <View>
      <TitleBar
        title={t('general.appName')}
        subtitle={descriptors[state.routes[0].key].options.subtitle ?? t('map.loading')}
      />
      <MaterialTopTabBar {...tabBarProps} />
      {late && (
        <View style={styles.late}>
          <Notice
            icon="check"
            title={t('receipt.late')}
            text={t('receipt.lateNote', { code: late.code })}
          >
            <ActionButton label={t('receipt.open')} onPress={handleOpenReceipt} />
          </Notice>
        </View>
      )}
    </View>
  )
}

const makeStyles = ({ colors, unit }) => ({
  late: { padding: unit, backgroundColor: colors.background }
})
