import {BatteryState, getPowerStateAsync} from 'expo-battery'

import {Battery} from './Device'

export const readBattery = async (): Promise<Battery> => {
  const {batteryLevel, batteryState} = await getPowerStateAsync()

  return {
    level: batteryLevel < 0 ? null : batteryLevel,
    isCharging: batteryState === BatteryState.CHARGING || batteryState === BatteryState.FULL
  }
}
