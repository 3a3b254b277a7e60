import {Platform} from 'react-native'

import {audioState, VolumeManager} from '@test/native/audio'

import {phoneMediaVolume} from '../phoneMediaVolume'

describe(`phoneMediaVolume on ${Platform.OS}`, () => {
  it('reads the media volume', async () => {
    audioState.mediaVolume = 0.25

    expect(await phoneMediaVolume.get()).toBe(0.25)
  })

  it('sets the music stream, without disabling the iOS volume indicator', async () => {
    await phoneMediaVolume.set(0.7)

    expect(VolumeManager.setVolume).toHaveBeenCalledWith(0.7, {
      type: 'music',
      playSound: false,
      showUI: Platform.select({ios: true, android: false})
    })
  })
})
