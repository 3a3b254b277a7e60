export const COLORS = {
  page: '#181B2C',
  well: '#0F111B',
  card: '#242842',
  line: '#343C60',
  text: '#F4F6FF',
  quiet: '#B0B8D8',
  faint: '#6A7194',
  action: '#82AAFF',
  actionWash: '#29324E',
  onAction: '#10142A',
  dusk: '#46549B',
  twilight: '#3C3468',
  rose: '#A85F7B',
  dawn: '#FFBC72',
  good: '#55D6A0',
  pulse: '#FF8590',
  awake: '#FFBC72',
  rem: '#CBA2FF',
  light: '#86CCFF',
  deep: '#6C7BFF',
  ember: '#C98A55',
  emberLine: '#5E4128',
  black: '#000000',
  scrim: 'rgba(4, 5, 10, 0.78)'
}

export type Tone = keyof typeof COLORS
