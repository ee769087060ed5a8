import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs'
import { useTranslation } from 'react-i18next'

import { TabHeader } from './screens/components/TabHeader'
import { InfoTab } from './screens/InfoTab'
import { MapTab } from './screens/MapTab'
import { ReportTab } from './screens/ReportTab'
import { useStyles } from './styles'

const Tabs = createMaterialTopTabNavigator()

export function HomeTabs() {
  const { t } = useTranslation()
  const tabBarStyles = useStyles(makeTabBarStyles)

  return (
    <Tabs.Navigator
      tabBar={props => <TabHeader {...props} />}
      // The map takes every drag, so tabs cannot be swiped.
      screenOptions={({ route }) => ({
        ...tabBarStyles,
        title: t(`tabs.${route.name}`),
        swipeEnabled: false,
        animationEnabled: false,
        lazy: true
      })}
    >
      <Tabs.Screen name="Map" component={MapTab} />
      <Tabs.Screen name="Report" component={ReportTab} />
      <Tabs.Screen name="Info" component={InfoTab} />
    </Tabs.Navigator>
  )
}

const makeTabBarStyles = ({ colors, type, target, insets, paperTheme }) => ({
  tabBarAllowFontScaling: false,
  tabBarActiveTintColor: colors.onBar,
  tabBarInactiveTintColor: colors.onBarVariant,
  tabBarLabelStyle: {
    ...paperTheme.fonts.labelLarge,
    ...type.control,
    margin: 0,
    textTransform: 'uppercase'
  },
  tabBarItemStyle: { minHeight: target, padding: 0 },
  tabBarIndicatorStyle: { height: 6 },
  tabBarStyle: { paddingLeft: insets.left, paddingRight: insets.right }
})
