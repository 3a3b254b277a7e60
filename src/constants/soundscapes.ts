import type {ComponentProps} from 'react'

import type Ionicons from '@expo/vector-icons/Ionicons'

import brownNoise from '@assets/sounds/soundscapes/brown_noise.wav'
import crickets from '@assets/sounds/soundscapes/crickets.wav'
import farThunder from '@assets/sounds/soundscapes/far_thunder.wav'
import fireside from '@assets/sounds/soundscapes/fireside.wav'
import forestStream from '@assets/sounds/soundscapes/forest_stream.wav'
import hillWind from '@assets/sounds/soundscapes/hill_wind.wav'
import nightTrain from '@assets/sounds/soundscapes/night_train.wav'
import ocean from '@assets/sounds/soundscapes/ocean.wav'
import pinkNoise from '@assets/sounds/soundscapes/pink_noise.wav'
import softRain from '@assets/sounds/soundscapes/soft_rain.wav'
import whiteNoise from '@assets/sounds/soundscapes/white_noise.wav'

export interface Soundscape {
  id: string
  name: string
  premium: boolean
  icon: ComponentProps<typeof Ionicons>['name']
  /** Start colour (top left) of the tile's gradient. */
  tint: string
  asset: number
}

export const DEFAULT_SOUNDSCAPE: Soundscape = {
  id: 'soft_rain',
  name: 'Soft rain',
  premium: false,
  icon: 'rainy',
  tint: '#334D87',
  asset: softRain
}

/** Sorted with the free soundscapes first. */
export const SOUNDSCAPES: Soundscape[] = [
  DEFAULT_SOUNDSCAPE,
  {id: 'white_noise', name: 'White noise', premium: false, icon: 'radio', tint: '#484E6C', asset: whiteNoise},
  {id: 'ocean', name: 'Ocean', premium: false, icon: 'water', tint: '#1C6075', asset: ocean},
  {id: 'fireside', name: 'Fireside', premium: true, icon: 'flame', tint: '#7F422C', asset: fireside},
  {id: 'forest_stream', name: 'Forest stream', premium: true, icon: 'leaf', tint: '#29624E', asset: forestStream},
  {id: 'far_thunder', name: 'Far thunder', premium: true, icon: 'thunderstorm', tint: '#4F3E85', asset: farThunder},
  {id: 'night_train', name: 'Night train', premium: true, icon: 'train', tint: '#653A5A', asset: nightTrain},
  {id: 'hill_wind', name: 'Hill wind', premium: true, icon: 'cloudy', tint: '#3A5A6E', asset: hillWind},
  {id: 'crickets', name: 'Crickets', premium: true, icon: 'moon', tint: '#4C5A2B', asset: crickets},
  {id: 'pink_noise', name: 'Pink noise', premium: true, icon: 'pulse', tint: '#853D5C', asset: pinkNoise},
  {id: 'brown_noise', name: 'Brown noise', premium: true, icon: 'barcode', tint: '#634935', asset: brownNoise}
]
