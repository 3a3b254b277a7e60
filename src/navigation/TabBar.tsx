import {ReactElement} from 'react'

import {BottomTabNavigationOptions, createBottomTabNavigator} from '@react-navigation/bottom-tabs'
import {useSafeAreaInsets} from 'react-native-safe-area-context'

import {AppText} from '@components/AppText'
import {Icon} from '@components/Icon'
import {TabRoutes} from '@constants/routes'
import {TAB_TEXT} from '@constants/wording/common'
import {HistoryScreen} from '@screens/History'
import {HomeScreen} from '@screens/Home'
import {PulseScreen} from '@screens/Pulse'
import {SettingsScreen} from '@screens/Settings'
import {SPACE} from '@styles/metrics'

import {usePrivacyLink} from './usePrivacyLink'

const {Navigator, Screen} = createBottomTabNavigator<TabRoutes>()

const BAR_HEIGHT = 68
const ICONS = {Home: 'alarm', History: 'bar-chart', Pulse: 'heart', Settings: 'settings'} as const

const getTabOptions = (name: keyof TabRoutes, bottomInset: number): BottomTabNavigationOptions => ({
  headerShown: false,
  tabBarAccessibilityLabel: TAB_TEXT[name],
  tabBarLabelPosition: 'below-icon',
  tabBarStyle: {height: BAR_HEIGHT + bottomInset, paddingTop: SPACE.xs, borderTopWidth: 0},
  tabBarIcon: ({focused}) =>
    focused ? <Icon name={ICONS[name]} size={26} /> : <Icon name={`${ICONS[name]}-outline`} size={26} tone="quiet" />,
  tabBarLabel: ({focused}) => (
    <AppText type="caption" tone={focused ? 'text' : 'quiet'} maxSize={18}>
      {TAB_TEXT[name]}
    </AppText>
  )
})

export const TabBar = (): ReactElement => {
  const {bottom} = useSafeAreaInsets()

  usePrivacyLink()

  return (
    <Navigator screenOptions={({route}) => getTabOptions(route.name, bottom)}>
      <Screen name="Home" component={HomeScreen} />

      <Screen name="History" component={HistoryScreen} />

      <Screen name="Pulse" component={PulseScreen} />

      <Screen name="Settings" component={SettingsScreen} />
    </Navigator>
  )
}
