import {arc} from 'd3-shape'

const TURN = 2 * Math.PI

/** Builds an arc around the origin with rounded caps. `from` and `to` are in turns, clockwise from the top. */
export const buildRingPath = (radius: number, thickness: number, from: number, to: number): string =>
  arc().cornerRadius(thickness / 2)({
    innerRadius: radius - thickness / 2,
    outerRadius: radius + thickness / 2,
    startAngle: from * TURN,
    endAngle: to * TURN
  }) ?? ''
