import {ComponentType} from 'react'

import {FrameSample} from '@data/models/Pulse'

export type CameraErrorCode = 'noCamera' | 'noTorch' | 'inUse' | 'failed'

export interface PulseCameraProps {
  /** Set during the measurement, because auto-exposure would cancel out the pulse signal. */
  isExposureLocked: boolean
  onSample: (sample: FrameSample) => void
  onError: (errorCode: CameraErrorCode) => void
}

/** Fills its parent with the camera preview. The camera and the torch are on while it is mounted. */
export type PulseCamera = ComponentType<PulseCameraProps>
