/** A speaker whose players advance with `clock`. A source in `brokenSources` loads with an error and never advances. */
export const createFakeSpeaker = clock => {
  const players = new Set<any>()
  const isBroken = source => speaker.isBroken || speaker.brokenSources.has(source.uri ?? source)

  const speaker = {
    isBroken: false,
    brokenSources: new Set(),
    setMode: async () => {},

    getPlaying: () => [...players].filter(({source, startedAt}) => startedAt !== null && !isBroken(source)),

    getAudible: () =>
      speaker
        .getPlaying()
        .filter(({source}) => source !== 'silence.wav')
        .map(({source, volume}) => ({source, volume})),

    /** Pauses all players, as the system does for a phone call. */
    interrupt: () => {
      for (const player of [...players]) {
        player.startedAt = null
        player.onStatus?.({isPlaying: false, isReady: true, hasFailed: false})
      }
    },

    createPlayer: (source, {onStatus}: any = {}) => {
      const player = {source, onStatus, volume: 1, startedAt: null}

      const reportStatus = () =>
        onStatus?.({isPlaying: player.startedAt !== null, isReady: !isBroken(source), hasFailed: isBroken(source)})

      players.add(player)
      queueMicrotask(reportStatus)

      return {
        play: () => {
          player.startedAt ??= clock.now()
        },
        setVolume: volume => {
          player.volume = volume
        },
        getPosition: () => (speaker.getPlaying().includes(player) ? (clock.now() - player.startedAt) / 1000 : 0),
        release: () => players.delete(player)
      }
    }
  }

  return speaker
}
