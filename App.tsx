import {ComponentType, ReactNode, useEffect, useState} from 'react'

import {BottomSheetModalProvider} from '@gorhom/bottom-sheet'
import {useFonts} from 'expo-font'
import * as SplashScreen from 'expo-splash-screen'
import {StatusBar} from 'expo-status-bar'
import {GestureHandlerRootView} from 'react-native-gesture-handler'
import {SafeAreaProvider} from 'react-native-safe-area-context'
import {useStore} from 'zustand'

import {ErrorBoundary} from '@components/ErrorBoundary'
import {ToastHost} from '@components/toast/ToastHost'
import {PressFeedbackContext} from '@components/Touchable'
import {RootStack} from '@navigation/RootStack'
import {Services} from '@service/Services'
import {AppContext} from '@store/AppContext'
import {launchApp, LaunchedApp} from '@store/launchApp'
import {FONT_FILES} from '@styles/fontFiles'
import {TEXT_SCALE_FACTORS, TextScaleContext} from '@styles/textScale'

void SplashScreen.preventAutoHideAsync()

export const App = ({app}: {app: LaunchedApp}): ReactNode => {
  const [hasFonts, fontError] = useFonts(FONT_FILES)
  const [hasLoaded, setHasLoaded] = useState(false)
  const textScale = useStore(app.stores.settings, state => state.settings.textScale)
  const isReady = hasLoaded && (hasFonts || fontError !== null)

  useEffect(() => void app.ready.then(() => setHasLoaded(true)), [app])

  if (!isReady) return null

  return (
    <GestureHandlerRootView onLayout={SplashScreen.hide}>
      <AppContext value={app}>
        <TextScaleContext value={TEXT_SCALE_FACTORS[textScale]}>
          <PressFeedbackContext value={app.services.haptics.tap}>
            <SafeAreaProvider>
              <StatusBar style="light" />

              <ErrorBoundary>
                <BottomSheetModalProvider>
                  <RootStack />
                </BottomSheetModalProvider>
              </ErrorBoundary>

              <ToastHost />
            </SafeAreaProvider>
          </PressFeedbackContext>
        </TextScaleContext>
      </AppContext>
    </GestureHandlerRootView>
  )
}

/**
 * Calls `launchApp` on first render, so that a headless start for the background task resumes no night. The result is
 * cached, because Android can recreate the activity while a night is running.
 */
export const createRoot = (services: Services): ComponentType => {
  let app: LaunchedApp | undefined
  const getApp = (): LaunchedApp => (app ??= launchApp(services))

  return function Root() {
    return <App app={getApp()} />
  }
}
