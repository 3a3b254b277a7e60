import {quantile} from 'd3-array'

import {Stage} from '@data/models/Stage'

export type AllowedStages = Record<Stage, boolean>

const DEEP_BELOW = 0.25
const LIGHT_BELOW = 0.6
const AWAKE_ABOVE = 0.85

/**
 * The night's percentile bands: deep below the 25th, light or REM up to the 60th, awake above the 85th. They leave a
 * choice between the 60th and the 85th, and for a value that ties across several bands.
 */
export const findAllowedStages = (smoothed: number[]): AllowedStages[] => {
  const [deepEdge, lightEdge, awakeEdge] = [DEEP_BELOW, LIGHT_BELOW, AWAKE_ABOVE].map(
    share => quantile(smoothed, share) ?? 0
  )

  return smoothed.map(level => {
    const isModerate = level >= deepEdge && level <= awakeEdge

    return {awake: level >= lightEdge, rem: isModerate, light: isModerate, deep: level <= deepEdge}
  })
}
