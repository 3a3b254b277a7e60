import {COLORS, Tone} from './colors'

interface QualityShade {
  minScore: number
  fill: string
  textTone: Tone
}

/** In descending order. They differ in lightness as well as hue, for colour-blind users. */
export const QUALITY_SHADES: QualityShade[] = [
  {minScore: 90, fill: COLORS.good, textTone: 'onAction'},
  {minScore: 80, fill: '#3E9C80', textTone: 'onAction'},
  {minScore: 65, fill: '#335F6B', textTone: 'text'},
  {minScore: 0, fill: '#5A3448', textTone: 'text'}
]
