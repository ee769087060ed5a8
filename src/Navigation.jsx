import { NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'

import { HomeTabs } from './HomeTabs'
import { DeleteScreen } from './screens/DeleteScreen'
import { HelpScreen } from './screens/HelpScreen'
import { PrivacyScreen, TermsScreen } from './screens/LegalScreens'
import { ReceiptScreen } from './screens/ReceiptScreen'
import { ReportFormScreen } from './screens/ReportFormScreen'
import { useLateReceiptSearch } from './store/receipts'
import { useLaunchDraft } from './store/StoreProvider'
import { useAppTheme } from './styles'

const Stack = createNativeStackNavigator()

export function Navigation() {
  const draft = useLaunchDraft()
  const { navigationTheme } = useAppTheme()
  useLateReceiptSearch()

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
        <Stack.Screen name="Help" component={HelpScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="Terms" component={TermsScreen} />
        <Stack.Screen name="Delete" component={DeleteScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  )
}
