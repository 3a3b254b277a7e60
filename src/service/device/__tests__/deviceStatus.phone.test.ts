import {Platform} from 'react-native'

import {BatteryState} from 'expo-battery'

import {Battery, deviceState, Network, setAppState} from '@test/native/device'

import {phoneAppState} from '../phoneAppState'
import {phoneNetwork} from '../phoneNetwork'
import {readBattery} from '../readBattery'
import {readRegion} from '../readRegion'

describe(`the device status on ${Platform.OS}`, () => {
  it.each([
    ['UNPLUGGED', 0.3, {level: 0.3, isCharging: false}],
    ['CHARGING', 0.3, {level: 0.3, isCharging: true}],
    ['FULL', 1, {level: 1, isCharging: true}],
    ['UNKNOWN', -1, {level: null, isCharging: false}]
  ])('reads a battery in state %s', async (state, level, expected) => {
    Battery.getBatteryStateAsync.mockResolvedValueOnce(BatteryState[state])
    Battery.getBatteryLevelAsync.mockResolvedValueOnce(level)

    expect(await readBattery()).toEqual(expected)
  })

  it.each([
    [
      {uses24hourClock: false, firstWeekday: 1},
      {uses24Hours: false, firstWeekday: 0}
    ],
    [
      {uses24hourClock: null, firstWeekday: null},
      {uses24Hours: true, firstWeekday: 1}
    ]
  ])('reads the region from calendar %j', (calendar, expected) => {
    Object.assign(deviceState.calendar, calendar)

    expect(readRegion()).toEqual(expected)
  })

  it.each([
    [true, true],
    [false, false],
    [undefined, true]
  ])('maps isConnected %s to isOnline %s', async (isConnected, expected) => {
    Network.getNetworkStateAsync.mockResolvedValueOnce({isConnected})

    expect(await phoneNetwork.isOnline()).toBe(expected)
  })

  it('treats only the active app state as foreground', () => {
    const onChange = jest.fn()

    phoneAppState.subscribe(onChange)
    for (const appState of ['inactive', 'background', 'active']) setAppState(appState)

    expect(onChange.mock.calls).toEqual([[false], [false], [true]])
  })
})
