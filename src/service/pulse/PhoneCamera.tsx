import {ReactNode, useEffect, useState} from 'react'

import {CameraDevice, VisionCamera} from 'react-native-vision-camera'

import {CameraErrorCode, PulseCameraProps} from './PulseCamera'
import {TorchCamera} from './TorchCamera'

const findDevice = async (): Promise<CameraDevice | CameraErrorCode> => {
  const {cameraDevices} = await VisionCamera.createDeviceFactory()
  const backCameras = cameraDevices.filter(({position}) => position === 'back')
  const torchCameras = backCameras.filter(({hasTorch}) => hasTorch)

  if (torchCameras.length === 0) return backCameras.length === 0 ? 'noCamera' : 'noTorch'

  // A virtual multi-lens device would switch lenses when covered.
  return torchCameras.find(({type}) => type === 'wide-angle') ?? torchCameras[0]
}

export const PhoneCamera = (props: PulseCameraProps): ReactNode => {
  const {onError} = props
  const [device, setDevice] = useState<CameraDevice | null>(null)

  useEffect(() => {
    findDevice().then(
      result => (typeof result === 'string' ? onError(result) : setDevice(result)),
      () => onError('failed')
    )
  }, [onError])

  return device && <TorchCamera device={device} {...props} />
}
