import {createState} from './createState'
import {permissionState, requestPermission} from './permissions'

const PERMISSION_STATUSES = {undetermined: 'not-determined', granted: 'authorized', denied: 'denied'}

export const WIDE_ANGLE_CAMERA = {
  position: 'back',
  type: 'wide-angle',
  hasTorch: true,
  supportsExposureLocking: true,
  supportsWhiteBalanceLocking: true
}

export const cameraState = createState(() => ({
  devices: [WIDE_ANGLE_CAMERA],
  listeners: {} as Record<string, (event?: unknown) => void>
}))

const createSubscriber = eventName => listener => {
  cameraState.listeners[eventName] = listener

  return {remove: () => delete cameraState.listeners[eventName]}
}

export const CameraController = {
  configure: async () => undefined,
  setTorchMode: jest.fn(async () => undefined),
  lockCurrentExposure: jest.fn(async () => undefined),
  lockCurrentWhiteBalance: jest.fn(async () => undefined),
  focusTo: jest.fn(async () => undefined),
  resetFocus: jest.fn(async () => undefined)
}

export const CameraSession = {
  configure: jest.fn(async connections => connections.map(({input}) => ({...CameraController, device: input}))),
  start: jest.fn(async () => undefined),
  stop: jest.fn(async () => undefined),
  addOnStartedListener: createSubscriber('started'),
  addOnErrorListener: createSubscriber('error'),
  addOnInterruptionStartedListener: createSubscriber('interruption')
}

export const CameraFactory = {
  get cameraPermissionStatus() {
    return PERMISSION_STATUSES[permissionState.camera]
  },
  requestCameraPermission: async () => (await requestPermission('camera')).granted,
  createDeviceFactory: async () => ({cameraDevices: cameraState.devices, addOnCameraDevicesChangedListener: jest.fn()}),
  createCameraSession: async () => CameraSession,
  createPreviewOutput: () => ({}),
  createOrientationManager: () => ({startOrientationUpdates: jest.fn(), stopOrientationUpdates: jest.fn()}),
  createNormalizedMeteringPoint: (x, y) => ({x, y}),
  createFrameOutput: jest.fn(() => ({thread: {}, setOnFrameDroppedCallback: jest.fn()}))
}

/** Replaces the camera thread's worklet runtime. */
export const cameraRuntimeProvider = {
  createAsyncRunner: jest.fn(),
  createRuntimeForThread: () => ({setOnFrameCallback: (_, onFrame) => createSubscriber('frame')(onFrame)})
}
