import { StatusBar } from 'react-native'

import { ErrorBoundary } from 'react-error-boundary'
import { SafeAreaProvider } from 'react-native-safe-area-context'

import './i18n'
import { settings } from './device/settings'
import { Navigation } from './Navigation'
import { DeadEndScreen } from './screens/DeadEndScreen'
import { StoreProvider } from './store/StoreProvider'
import { LookProvider } from './styles'

const showCrash = ({ resetErrorBoundary }) => (
  <DeadEndScreen cause="crash" onRetry={resetErrorBoundary} />
)

// The store is inside the boundary, so a retry starts as a launch does and restores the draft.
export default function App() {
  return (
    <SafeAreaProvider>
      <LookProvider>
        <StatusBar barStyle="light-content" />
        <ErrorBoundary fallbackRender={showCrash}>
          {settings.apiUrl === null ? (
            <DeadEndScreen cause="noServer" />
          ) : (
            <StoreProvider>
              <Navigation />
            </StoreProvider>
          )}
        </ErrorBoundary>
      </LookProvider>
    </SafeAreaProvider>
  )
}
