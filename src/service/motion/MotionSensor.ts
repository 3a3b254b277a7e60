import {MotionSample} from '@data/models/Epoch'
import {Cancel} from '@utility/Cancel'

export interface MotionSensor {
  /** Delivers samples at about 10 Hz. */
  subscribe: (onSample: (sample: MotionSample) => void) => Cancel
}
