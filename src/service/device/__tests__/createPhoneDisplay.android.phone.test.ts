import {Brightness, deviceState} from '@test/native/device'

import {createPhoneDisplay} from '../createPhoneDisplay'

describe('createPhoneDisplay on android', () => {
  const display = createPhoneDisplay()

  it('dims the window without reading the system brightness, which can throw in adaptive mode', async () => {
    await display.setDimmed(true)

    expect(Brightness.setBrightnessAsync).toHaveBeenCalledWith(0.03)
    expect(Brightness.getBrightnessAsync).not.toHaveBeenCalled()
  })

  it('restores the system brightness', async () => {
    await display.setDimmed(false)

    expect(Brightness.restoreSystemBrightnessAsync).toHaveBeenCalledTimes(1)
  })

  it('keeps the screen on after the activity is recreated without the window flag', async () => {
    await display.setKeptAwake(true)
    deviceState.isScreenKeptOn = false
    await display.setKeptAwake(true)

    expect(deviceState.isScreenKeptOn).toBe(true)
  })

  it('applies concurrent keep-awake calls in order', async () => {
    await Promise.all([display.setKeptAwake(true), display.setKeptAwake(false)])

    expect(deviceState.isScreenKeptOn).toBe(false)
  })
})
