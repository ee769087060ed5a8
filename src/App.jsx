import { StatusBar } from 'react-native'

import { ErrorBoundary } from 'react-error-boundary'
import { SafeAreaProvider } from 'react-native-safe-area-context'

import './i18n'
import { settings } from './device/settings'
import { Navigation } from './Navigation'
import { FatalErrorScreen } from './screens/FatalErrorScreen'
import { StoreProvider } from './store/StoreProvider'
import { AppThemeProvider } from './styles'
import { logError } from './tools/logger'
import { DoubleTapGuard } from './ui'

const showCrash = ({ resetErrorBoundary }) => (
  <FatalErrorScreen cause="crash" onRetry={resetErrorBoundary} />
)

// The store is inside the boundary, so a retry starts as a launch does and restores the draft.
export default function App() {
  return (
    <SafeAreaProvider>
      <AppThemeProvider>
        <StatusBar barStyle="light-content" />
        <ErrorBoundary fallbackRender={showCrash} onError={logError}>
          {settings.apiUrl === null ? (
            <FatalErrorScreen cause="noServer" />
          ) : (
            <StoreProvider>
              <DoubleTapGuard>
                <Navigation />
              </DoubleTapGuard>
            </StoreProvider>
          )}
        </ErrorBoundary>
      </AppThemeProvider>
    </SafeAreaProvider>
  )
}
