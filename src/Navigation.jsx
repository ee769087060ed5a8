import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs'
import { NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { useTranslation } from 'react-i18next'

import { TabHeader } from './screens/components/TabHeader'
import { DeleteScreen } from './screens/DeleteScreen'
import { InfoTab } from './screens/InfoTab'
import { MapTab } from './screens/MapTab'
import { PrivacyScreen } from './screens/PrivacyScreen'
import { ReceiptScreen } from './screens/ReceiptScreen'
import { ReportFormScreen } from './screens/ReportFormScreen'
import { ReportTab } from './screens/ReportTab'
import { useLateReceiptSearch } from './store/sends'
import { useLaunch } from './store/useLaunch'
import { useLook, useStyles } from './styles'

const Stack = createNativeStackNavigator()
const Tabs = createMaterialTopTabNavigator()

export function Navigation() {
  const { navigationTheme } = useLook()
  const launch = useLaunch()
  useLateReceiptSearch()

  if (!launch) return null

  const { draft } = launch
  const routes = [{ name: 'Home' }, ...(draft ? [{ name: 'ReportForm', params: { draft } }] : [])]

  return (
    <NavigationContainer
      theme={navigationTheme}
      initialState={{ routes }}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home" component={HomeTabs} />
        <Stack.Screen name="ReportForm" component={ReportFormScreen} />
        <Stack.Screen name="Receipt" component={ReceiptScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="Delete" component={DeleteScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  )
}

function HomeTabs() {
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
