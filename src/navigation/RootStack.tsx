import {ReactElement} from 'react'

import {DarkTheme, NavigationContainer} from '@react-navigation/native'
import {createNativeStackNavigator} from '@react-navigation/native-stack'
import {useReducedMotion} from 'react-native-reanimated'

import {StackRoutes} from '@constants/routes'
import {ManageAccountScreen} from '@screens/Account'
import {ArticleScreen} from '@screens/Article'
import {CompareScreen} from '@screens/Compare'
import {DeleteDataScreen} from '@screens/DeleteData'
import {DiaryScreen} from '@screens/Diary'
import {FeedbackScreen} from '@screens/Feedback'
import {NightDetailScreen} from '@screens/NightDetail'
import {NightModeScreen} from '@screens/NightMode'
import {OnboardingScreen} from '@screens/Onboarding'
import {PaywallScreen} from '@screens/Paywall'
import {PulseCheckScreen} from '@screens/PulseCheck'
import {RingingScreen} from '@screens/Ringing'
import {SignInScreen} from '@screens/SignIn'
import {SoundPickerScreen} from '@screens/SoundPicker'
import {SoundscapePickerScreen} from '@screens/SoundscapePicker'
import {useStoreValue} from '@store/AppContext'
import {COLORS} from '@styles/colors'

import {GuardedScreen} from './GuardedScreen'
import {TabBar} from './TabBar'

const {Navigator, Group, Screen} = createNativeStackNavigator<StackRoutes>()

const NAVIGATION_THEME = {...DarkTheme, colors: {...DarkTheme.colors, background: COLORS.page, card: COLORS.well}}

/** During a night only its screen is registered, so that no back gesture or deep link can navigate away. */
export const RootStack = (): ReactElement => {
  const hasOnboarded = useStoreValue('settings', state => state.settings.hasOnboarded)
  const isPremium = useStoreValue('premium', state => state.access === 'premium')
  const phase = useStoreValue('night', state => state.activeNight?.night.phase.name)
  const isMotionReduced = useReducedMotion()

  return (
    <NavigationContainer theme={NAVIGATION_THEME} documentTitle={{enabled: false}}>
      <Navigator
        screenOptions={{headerShown: false, animation: isMotionReduced ? 'none' : 'default'}}
        screenLayout={({children}) => <GuardedScreen>{children}</GuardedScreen>}>
        <Group screenOptions={{animation: isMotionReduced ? 'none' : 'fade'}}>
          {phase === 'ringing' && <Screen name="Ringing" component={RingingScreen} />}

          {phase && phase !== 'ringing' && <Screen name="NightMode" component={NightModeScreen} />}

          {!phase && !hasOnboarded && <Screen name="Onboarding" component={OnboardingScreen} />}

          {!phase && hasOnboarded && <Screen name="Tabs" component={TabBar} />}
        </Group>

        {!phase && hasOnboarded && (
          <Group>
            <Screen name="Morning" component={DiaryScreen} />

            <Screen name="EditDiary" component={DiaryScreen} />

            <Screen name="NightDetail" component={NightDetailScreen} />

            {isPremium && <Screen name="Compare" component={CompareScreen} />}

            <Screen name="PulseCheck" component={PulseCheckScreen} />

            <Screen name="SoundPicker" component={SoundPickerScreen} />

            <Screen name="SoundscapePicker" component={SoundscapePickerScreen} />

            <Screen name="Paywall" component={PaywallScreen} />

            <Screen name="SignIn" component={SignInScreen} />

            <Screen name="Account" component={ManageAccountScreen} />

            <Screen name="Feedback" component={FeedbackScreen} />

            <Screen name="DeleteData" component={DeleteDataScreen} />

            <Screen name="Privacy" component={ArticleScreen} />

            <Screen name="Method" component={ArticleScreen} />
          </Group>
        )}
      </Navigator>
    </NavigationContainer>
  )
}
