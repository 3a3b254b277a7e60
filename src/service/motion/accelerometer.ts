import {Accelerometer} from 'expo-sensors'

import {MotionSensor} from './MotionSensor'

const SAMPLE_INTERVAL_MS = 100

export const accelerometer: MotionSensor = {
  subscribe: onSample => {
    Accelerometer.setUpdateInterval(SAMPLE_INTERVAL_MS)

    const subscription = Accelerometer.addListener(onSample)

    return () => subscription.remove()
  }
}
