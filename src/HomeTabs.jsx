import { useMemo } from 'react'
import { Animated, Platform } from 'react-native'

import {
  createMaterialTopTabNavigator,
  MaterialTopTabBar
} from '@react-navigation/material-top-tabs'
import { useIsFocused } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { TabHeader } from './screens/components/TabHeader'
import { InfoTab } from './screens/InfoTab'
import { MapTab } from './screens/MapTab'
import { ReportTab } from './screens/ReportTab'
import { useVisitRecording } from './store/visit'
import { useStyles } from './styles'

const Tabs = createMaterialTopTabNavigator()

const ORDER_IN_BAR = ['Map', 'Report', 'Info']
// A browser scrolls a box whose overflow is merely hidden, to bring a control into view.
const NO_SIDEWAYS_SCROLL = Platform.select({ web: { overflow: 'clip' } })

export function HomeTabs() {
  const { t } = useTranslation()
  const tabBarStyles = useStyles(makeTabBarStyles)

  return (
    <Tabs.Navigator
      initialRouteName="Map"
      backBehavior="initialRoute"
      style={NO_SIDEWAYS_SCROLL}
      tabBar={props => (
        <TabHeader navigation={props.navigation}>
          <TabBar {...props} />
        </TabHeader>
      )}
      // The map takes every drag, so tabs cannot be swiped.
      screenOptions={({ route }) => ({
        ...tabBarStyles,
        title: t(`tabs.${route.name}`),
        swipeEnabled: false,
        animationEnabled: false,
        lazy: true
      })}
    >
      {/* Android's pager detaches all pages but the open one and its neighbours, and the navigator
          does not pass on the prop that changes this. A detached map can lose its markers and
          crash, so the map is the middle page. */}
      <Tabs.Screen name="Report" component={ReportTab} />
      <Tabs.Screen
        name="Map"
        component={MapTab}
        layout={({ children }) => <Visit>{children}</Visit>}
      />
      <Tabs.Screen name="Info" component={InfoTab} />
    </Tabs.Navigator>
  )
}

function Visit({ children }) {
  useVisitRecording(useIsFocused())
  return children
}

// Shows the tabs in the bar's order, which is not the pager's.
function TabBar({ state, ...props }) {
  const routes = ORDER_IN_BAR.map(name => state.routes.find(route => route.name === name))
  const index = routes.indexOf(state.routes[state.index])
  const position = useMemo(() => new Animated.Value(index), [index])

  return <MaterialTopTabBar {...props} state={{ ...state, routes, index }} position={position} />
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
