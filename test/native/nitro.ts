import {CameraFactory} from './camera'
import {HealthKit} from './health'

// The HealthKit package binds every method of its ten hybrid objects on import.
const healthKitObject = new Proxy(HealthKit, {get: (target, name) => target[name] ?? jest.fn()})

export const NitroModules = {createHybridObject: name => (name === 'CameraFactory' ? CameraFactory : healthKitObject)}

export const getHostComponent = name => name

export const callback = listener => listener
