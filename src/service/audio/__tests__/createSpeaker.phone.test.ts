import {Platform} from 'react-native'

import {audioState, ExpoAudio} from '@test/native/audio'
import {getLastCallOrder} from '@test/native/getLastCallOrder'

import {createSpeaker} from '../createSpeaker'

const SONG = {uri: 'file:///song.mp3'}

const createPlayer = (options = {}) => {
  const player = createSpeaker().createPlayer(SONG, options)

  return {player, nativePlayer: audioState.players[0]}
}

describe(`createSpeaker on ${Platform.OS}`, () => {
  it.each(['doNotMix', 'duckOthers', 'mixWithOthers'] as const)('sets every field of the %s mode', async mode => {
    await createSpeaker().setMode(mode)

    expect(ExpoAudio.setAudioModeAsync).toHaveBeenCalledWith({
      interruptionMode: mode,
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      allowsRecording: Platform.select({ios: false}),
      allowsBackgroundRecording: false,
      shouldRouteThroughEarpiece: false
    })
  })

  it('creates a looping player that keeps the session active', () => {
    const {nativePlayer} = createPlayer()

    expect(nativePlayer).toMatchObject({source: SONG, loop: true, updateInterval: 1000, keepAudioSessionActive: true})
  })

  it('starts the media notification only on Android', () => {
    const {nativePlayer} = createPlayer({lockScreenTitle: 'Ocean'})

    expect(nativePlayer.setActiveForLockScreen.mock.calls).toEqual(
      Platform.select({ios: [], android: [[true, {title: 'Ocean'}]]})
    )
  })

  it.each([
    ['a loaded source', {}, {isReady: true, hasFailed: false}],
    ['an empty source', {duration: 0}, {isReady: false, hasFailed: false}],
    ['a corrupt source', {isLoaded: false, error: 'Source error'}, {isReady: false, hasFailed: true}]
  ])('reports the status of %s', (_, nativeStatus, expected) => {
    const onStatus = jest.fn()

    createPlayer({onStatus}).nativePlayer.emitStatus(nativeStatus)

    expect(onStatus).toHaveBeenCalledWith({isPlaying: false, ...expected})
  })

  it('does not report buffering as a pause', () => {
    const onStatus = jest.fn()
    const {player, nativePlayer} = createPlayer({onStatus})

    player.play()
    nativePlayer.emitStatus({playing: false})

    expect(onStatus).toHaveBeenCalledWith(expect.objectContaining({isPlaying: true}))
  })

  it('pauses and unregisters the native player before releasing it', () => {
    const {player, nativePlayer} = createPlayer()

    player.release()

    expect(getLastCallOrder(nativePlayer.pause)).toBeLessThan(getLastCallOrder(nativePlayer.remove))
    expect(getLastCallOrder(nativePlayer.remove)).toBeLessThan(getLastCallOrder(nativePlayer.release))
  })

  it('reports no status after release', () => {
    const onStatus = jest.fn()
    const {player, nativePlayer} = createPlayer({onStatus})

    player.release()
    nativePlayer.emitStatus()

    expect(onStatus).not.toHaveBeenCalled()
  })
})
