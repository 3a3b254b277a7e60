import type {NavigatorScreenParams} from '@react-navigation/native'
import type {NativeStackScreenProps} from '@react-navigation/native-stack'

export type TabRoutes = {
  Home: undefined
  History: undefined
  Pulse: undefined
  Settings: undefined
}

export type StackRoutes = {
  Onboarding: undefined
  NightMode: undefined
  Ringing: undefined
  Tabs: NavigatorScreenParams<TabRoutes> | undefined
  Morning: {nightId: string}
  NightDetail: {nightId: string}
  EditDiary: {nightId: string}
  Compare: {nightId: string} | undefined
  /** With `nightId`, the reading becomes that night's morning pulse. */
  PulseCheck: {nightId: string; isFromMorning?: boolean} | undefined
  SoundPicker: undefined
  SoundscapePicker: undefined
  Paywall: undefined
  SignIn: undefined
  Account: undefined
  Feedback: undefined
  DeleteData: undefined
  Privacy: undefined
  Method: undefined
}

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- this is how `useNavigation` learns the routes
    interface RootParamList extends StackRoutes {}
  }
}
