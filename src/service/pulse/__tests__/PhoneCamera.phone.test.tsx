import {Platform} from 'react-native'

import {act, renderAsync, screen, waitFor} from '@testing-library/react-native'

import {CameraController, CameraFactory, CameraSession, cameraState, WIDE_ANGLE_CAMERA} from '@test/native/camera'
import {createFrame} from '@test/native/createFrame'
import {getLastCallOrder} from '@test/native/getLastCallOrder'

import {PhoneCamera} from '../PhoneCamera'

const onError = jest.fn()
const onSample = jest.fn()

const buildCamera = isExposureLocked => (
  <PhoneCamera isExposureLocked={isExposureLocked} onError={onError} onSample={onSample} />
)

const emitEvent = (name, event?) => act(async () => cameraState.listeners[name](event))
const setExposureLocked = isLocked => screen.rerenderAsync(buildCamera(isLocked))

const startCamera = async () => {
  await renderAsync(buildCamera(false))
  await emitEvent('started')
}

describe(`the camera session on ${Platform.OS}`, () => {
  it('streams RGB frames at 30 fps from the physical wide-angle camera', async () => {
    cameraState.devices = [{...WIDE_ANGLE_CAMERA, type: 'triple'}, WIDE_ANGLE_CAMERA]
    await startCamera()

    expect(CameraFactory.createFrameOutput.mock.calls).toMatchObject([[{pixelFormat: 'rgb'}]])
    expect(CameraSession.configure.mock.lastCall[0]).toMatchObject([
      {input: WIDE_ANGLE_CAMERA, constraints: expect.arrayContaining([{fps: 30}])}
    ])
  })

  it('is not reconfigured by a re-render', async () => {
    await startCamera()
    await setExposureLocked(true)

    expect(CameraSession.configure).toHaveBeenCalledTimes(1)
  })

  it('turns the torch on only after it has started', async () => {
    await renderAsync(buildCamera(false))
    expect(CameraController.setTorchMode).not.toHaveBeenCalled()

    await emitEvent('started')
    expect(CameraController.setTorchMode.mock.calls).toEqual([['on']])
  })

  it('turns the torch off and stops on unmount', async () => {
    await startCamera()
    await screen.unmountAsync()

    expect(CameraController.setTorchMode).toHaveBeenLastCalledWith('off')
    expect(getLastCallOrder(CameraSession.stop)).toBeGreaterThan(getLastCallOrder(CameraSession.start))
  })
})

describe(`camera frames on ${Platform.OS}`, () => {
  beforeEach(startCamera)

  it.each([
    ['rgb-bgra-8-bit', [10, 40, 200, 255]],
    ['rgb-rgba-8-bit', [200, 40, 10, 255]]
  ])('averages a %s buffer with padded rows', async (pixelFormat, pixel) => {
    await emitEvent('frame', createFrame({pixelFormat, pixel}))

    await waitFor(() => expect(onSample).toHaveBeenCalledWith({timeMs: 0, red: 200, green: 40, blue: 10}))
  })

  it('converts the timestamp to milliseconds', async () => {
    await emitEvent('frame', createFrame({timestamp: Platform.select({ios: 12.5, android: 12.5e9})}))

    await waitFor(() => expect(onSample).toHaveBeenCalledWith(expect.objectContaining({timeMs: 12_500})))
  })

  it('disposes each frame', async () => {
    const frame = createFrame()

    await emitEvent('frame', frame)

    expect(frame.dispose).toHaveBeenCalledTimes(1)
  })

  it('disposes a frame whose buffer cannot be read', () => {
    const frame = createFrame()

    frame.getPixelBuffer.mockImplementation(() => {
      throw new Error('No pixel buffer')
    })

    expect(() => cameraState.listeners.frame(frame)).toThrow('No pixel buffer')
    expect(frame.dispose).toHaveBeenCalledTimes(1)
  })
})

describe(`the exposure lock on ${Platform.OS}`, () => {
  it('is reset when the measurement stops', async () => {
    await startCamera()
    await setExposureLocked(true)
    await setExposureLocked(false)

    expect(CameraController.resetFocus).toHaveBeenCalledTimes(1)
  })

  if (Platform.OS === 'ios') {
    it('locks the current exposure and white balance', async () => {
      await startCamera()
      await setExposureLocked(true)

      expect(CameraController.lockCurrentExposure).toHaveBeenCalledTimes(1)
      expect(CameraController.lockCurrentWhiteBalance).toHaveBeenCalledTimes(1)
    })

    it('is skipped on a device that does not support it', async () => {
      cameraState.devices = [{...WIDE_ANGLE_CAMERA, supportsExposureLocking: false, supportsWhiteBalanceLocking: false}]
      await startCamera()
      await setExposureLocked(true)

      expect(CameraController.lockCurrentExposure).not.toHaveBeenCalled()
      expect(CameraController.lockCurrentWhiteBalance).not.toHaveBeenCalled()
    })
  } else {
    it('locks AE and AWB through a metering action without a timeout', async () => {
      await startCamera()
      await setExposureLocked(true)

      expect(CameraController.focusTo).toHaveBeenCalledWith(
        {x: 0.5, y: 0.5},
        {modes: ['AE', 'AWB'], adaptiveness: 'locked', autoResetAfter: null}
      )
    })
  }
})

describe(`camera errors on ${Platform.OS}`, () => {
  it.each([
    ['noCamera', {position: 'front'}],
    ['noTorch', {hasTorch: false}]
  ])('reports %s if the only device has %j', async (expected, overrides) => {
    cameraState.devices = [{...WIDE_ANGLE_CAMERA, ...overrides}]
    await renderAsync(buildCamera(false))

    expect(onError.mock.calls).toEqual([[expected]])
  })

  it.each([
    ['inUse', 'interruption', 'video-device-in-use-by-another-client'],
    ['inUse', 'interruption', 'unknown'],
    ['failed', 'interruption', 'video-device-not-available-due-to-system-pressure'],
    ['inUse', 'error', new Error('Camera device is already in use!')],
    ['failed', 'error', new Error('Encountered a fatal Camera error!')]
  ])('reports %s for the %s %s', async (expected, eventName, event) => {
    await startCamera()
    await emitEvent(eventName, event)

    expect(onError.mock.calls).toEqual([[expected]])
  })

  it('ignores the interruption caused by backgrounding', async () => {
    await startCamera()
    await emitEvent('interruption', 'video-device-not-available-in-background')

    expect(onError).not.toHaveBeenCalled()
  })
})
