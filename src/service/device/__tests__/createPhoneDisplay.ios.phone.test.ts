import {Brightness, deviceState} from '@test/native/device'

import {createPhoneDisplay} from '../createPhoneDisplay'

describe('createPhoneDisplay on ios', () => {
  let display

  beforeEach(() => {
    display = createPhoneDisplay()
  })

  it('dims the screen', async () => {
    await display.setDimmed(true)

    expect(deviceState.brightness).toBe(0.03)
  })

  it('does not brighten a screen that is already darker', async () => {
    deviceState.brightness = 0
    await display.setDimmed(true)

    expect(deviceState.brightness).toBe(0)
  })

  it('restores the original brightness after concurrent calls', async () => {
    deviceState.brightness = 0.8
    await Promise.all([display.setDimmed(true), display.setDimmed(true), display.setDimmed(false)])

    expect(Brightness.setBrightnessAsync.mock.calls).toEqual([[0.03], [0.03], [0.8]])
  })

  it('does not set the brightness of a screen that it has not dimmed', async () => {
    await display.setDimmed(false)

    expect(Brightness.setBrightnessAsync).not.toHaveBeenCalled()
  })

  it('keeps the screen on until released', async () => {
    await display.setKeptAwake(true)
    expect(deviceState.isScreenKeptOn).toBe(true)

    await display.setKeptAwake(false)
    expect(deviceState.isScreenKeptOn).toBe(false)
  })
})
