import { useEffect, useState } from 'react'
import { ErrorBoundary } from 'react-error-boundary'
import { I18nextProvider } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { PaperProvider } from 'react-native-paper'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { Provider as StoreProvider } from 'react-redux'

import { FormattersProvider } from './i18n'
import { AppShell } from './navigation/AppShell'
import { RecoveryScreen } from './screens/RecoveryScreen/RecoveryScreen'
import { PlatformContext, SessionContext } from './session'
import { createRuntime } from './session/createRuntime'
import { setFullScreen, setSelectedHex } from './store/traffic'
import { paperTheme } from './styles/themes'
import { COLORS } from './styles/tokens'
import { Icon } from './ui'

const PAPER_SETTINGS = { icon: (iconProps) => <Icon {...iconProps} /> }

/**
 * Loads the stored state, then runs the session. `loadState` is `loading`, `loaded` or `failed`.
 */
function useRuntime(platform) {
  const [runtime, setRuntime] = useState(() => createRuntime(platform))
  const [loadState, setLoadState] = useState('loading')

  useEffect(() => {
    runtime.loadPromise.then(
      () => setLoadState('loaded'),
      () => setLoadState('failed')
    )
  }, [runtime])

  useEffect(() => {
    if (loadState !== 'loaded') return undefined
    runtime.session.start()
    return () => {
      runtime.session.stop()
    }
  }, [runtime, loadState])

  return { ...runtime, loadState, recreateRuntime: () => setRuntime(createRuntime(platform)) }
}

export function App({ platform }) {
  const { i18n, store, session, loadState, recreateRuntime } = useRuntime(platform)

  function resetView() {
    store.dispatch(setSelectedHex(null))
    store.dispatch(setFullScreen(false))
  }

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          {loadState === 'failed' && <RecoveryScreen resetErrorBoundary={recreateRuntime} />}
          {loadState === 'loaded' && (
            <ErrorBoundary FallbackComponent={RecoveryScreen} onReset={resetView}>
              <PlatformContext value={platform}>
                <StoreProvider store={store}>
                  <SessionContext value={session}>
                    <FormattersProvider>
                      <KeyboardProvider>
                        <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
                          <AppShell />
                        </PaperProvider>
                      </KeyboardProvider>
                    </FormattersProvider>
                  </SessionContext>
                </StoreProvider>
              </PlatformContext>
            </ErrorBoundary>
          )}
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: COLORS.background }
})
