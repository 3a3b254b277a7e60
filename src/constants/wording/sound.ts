export const SOUND_TEXT = {
  alarmTitle: 'Alarm sound',
  builtIn: 'Alarm sounds',
  mySong: 'My song',
  groups: {gentle: 'Gentle', bright: 'Bright', lively: 'Lively', insistent: 'Insistent'},
  preview: (name: string): string => `Preview ${name}`,
  stopPreview: 'Stop the preview',

  songTitle: 'Wake to your own song',
  songBody: 'Pick an audio file of up to 100 MB. Lullwake keeps its own copy.',
  songFallback: (sound: string): string => `If the song cannot be played in the morning, ${sound} rings in its place.`,
  songUnavailableTitle: 'My song is unavailable',
  songUnavailableBody: 'This version of Lullwake cannot keep a song. Choose one of the alarm sounds.',
  pickSong: 'Choose a file',
  pickAnother: 'Choose another file',
  songProblems: {
    missing: 'The song’s file is gone. Choose it again.',
    empty: 'That file is empty. Choose another.',
    tooLarge: 'That file is over 100 MB. Choose a smaller one.',
    notAudio: 'That file is not audio that this phone can play. Try an MP3, M4A or WAV file.',
    copyFailed: 'The file could not be copied. Free some storage and try again.'
  },

  soundscapeTitle: 'Soundscape',
  fadeOut: 'Fade out after',
  volume: 'Volume',
  noTimeToListen: 'With no fade-out there is no quiet time to listen for snoring.',
  playNow: 'Play now',
  stopPlaying: 'Stop playing',
  playing: 'Playing',
  silent: 'Not playing',
  fadesOutIn: (minutes: number): string => `Fades out in ${minutes} min`,
  play: (name: string): string => `Play ${name}`,
  pause: (name: string): string => `Pause ${name}`
}
