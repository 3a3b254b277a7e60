import bellTower from '@assets/sounds/alarms/bell_tower.wav'
import cartwheel from '@assets/sounds/alarms/cartwheel.wav'
import coffeeRag from '@assets/sounds/alarms/coffee_rag.wav'
import countryMile from '@assets/sounds/alarms/country_mile.wav'
import dawnChorus from '@assets/sounds/alarms/dawn_chorus.wav'
import dewfall from '@assets/sounds/alarms/dewfall.wav'
import firstLight from '@assets/sounds/alarms/first_light.wav'
import heavySleeper from '@assets/sounds/alarms/heavy_sleeper.wav'
import highMeadow from '@assets/sounds/alarms/high_meadow.wav'
import islandHop from '@assets/sounds/alarms/island_hop.wav'
import keepsake from '@assets/sounds/alarms/keepsake.wav'
import lastCall from '@assets/sounds/alarms/last_call.wav'
import neonRun from '@assets/sounds/alarms/neon_run.wav'
import openWindow from '@assets/sounds/alarms/open_window.wav'
import pebblePath from '@assets/sounds/alarms/pebble_path.wav'
import rollCall from '@assets/sounds/alarms/roll_call.wav'
import slowSunday from '@assets/sounds/alarms/slow_sunday.wav'
import stillWater from '@assets/sounds/alarms/still_water.wav'
import twinBells from '@assets/sounds/alarms/twin_bells.wav'
import veranda from '@assets/sounds/alarms/veranda.wav'

export const ALARM_GROUPS = ['gentle', 'bright', 'lively', 'insistent'] as const

export interface AlarmSound {
  id: string
  name: string
  description: string
  group: (typeof ALARM_GROUPS)[number]
  asset: number
}

/** Also the fallback for an unplayable song, and the notification sound when the app is closed. */
export const DEFAULT_ALARM_SOUND: AlarmSound = {
  id: 'first_light',
  name: 'First Light',
  description: 'Soft marimba',
  group: 'gentle',
  asset: firstLight
}

/** Sorted in the order of `ALARM_GROUPS`. */
export const ALARM_SOUNDS: AlarmSound[] = [
  DEFAULT_ALARM_SOUND,
  {id: 'dewfall', name: 'Dewfall', description: 'Flowing harp', group: 'gentle', asset: dewfall},
  {id: 'slow_sunday', name: 'Slow Sunday', description: 'Quiet piano', group: 'gentle', asset: slowSunday},
  {id: 'still_water', name: 'Still Water', description: 'Singing bowls', group: 'gentle', asset: stillWater},
  {id: 'veranda', name: 'Veranda', description: 'Wind chimes', group: 'gentle', asset: veranda},
  {id: 'dawn_chorus', name: 'Dawn Chorus', description: 'Garden birdsong', group: 'gentle', asset: dawnChorus},
  {id: 'keepsake', name: 'Keepsake', description: 'Music box waltz', group: 'bright', asset: keepsake},
  {id: 'pebble_path', name: 'Pebble Path', description: 'Lilting kalimba', group: 'bright', asset: pebblePath},
  {id: 'open_window', name: 'Open Window', description: 'Warm vibraphone', group: 'bright', asset: openWindow},
  {id: 'high_meadow', name: 'High Meadow', description: 'Flute and harp', group: 'bright', asset: highMeadow},
  {id: 'bell_tower', name: 'Bell Tower', description: 'Pealing bells', group: 'bright', asset: bellTower},
  {id: 'country_mile', name: 'Country Mile', description: 'Picked guitar', group: 'lively', asset: countryMile},
  {id: 'island_hop', name: 'Island Hop', description: 'Steel pan calypso', group: 'lively', asset: islandHop},
  {id: 'coffee_rag', name: 'Coffee Rag', description: 'Ragtime piano', group: 'lively', asset: coffeeRag},
  {id: 'cartwheel', name: 'Cartwheel', description: 'Quick marimba jig', group: 'lively', asset: cartwheel},
  {id: 'neon_run', name: 'Neon Run', description: 'Driving synth', group: 'lively', asset: neonRun},
  {id: 'roll_call', name: 'Roll Call', description: 'Bugle call', group: 'insistent', asset: rollCall},
  {id: 'twin_bells', name: 'Twin Bells', description: 'Wind-up alarm clock', group: 'insistent', asset: twinBells},
  {
    id: 'heavy_sleeper',
    name: 'Heavy Sleeper',
    description: 'Strong triple pulse',
    group: 'insistent',
    asset: heavySleeper
  },
  {id: 'last_call', name: 'Last Call', description: 'Quickening buzzer', group: 'insistent', asset: lastCall}
]
