import {Platform} from 'react-native'

import {Accelerometer} from '@test/native/device'

import {accelerometer} from '../accelerometer'

const SAMPLE = {x: 0.01, y: -0.02, z: -1, timestamp: 512.3}

describe(`accelerometer on ${Platform.OS}`, () => {
  const onSample = jest.fn()
  let unsubscribe

  beforeEach(() => {
    unsubscribe = accelerometer.subscribe(onSample)
  })
  afterEach(() => unsubscribe())

  it('requests 10 Hz', () => {
    expect(Accelerometer.setUpdateInterval).toHaveBeenCalledWith(100)
  })

  it('delivers samples in g and seconds, unconverted', () => {
    Accelerometer.emit('accelerometerDidUpdate', SAMPLE)

    expect(onSample.mock.calls).toEqual([[SAMPLE]])
  })

  it('removes its listener on unsubscribe, which stops the sensor', () => {
    unsubscribe()

    expect(Accelerometer.listenerCount('accelerometerDidUpdate')).toBe(0)
  })
})
