import {pointRadial} from 'd3-shape'

import {DAY_MIN} from '@constants/time'

export const DIAL_SIZE = {min: 270, max: 320}
export const RING_THICKNESS = 38
export const KNOB_RADIUS = 25

export const getRingRadius = (size: number): number => size / 2 - KNOB_RADIUS

/** Returns coordinates relative to the dial's centre. Midnight is at the top. */
export const minuteToPoint = (minute: number, radius: number): [x: number, y: number] =>
  pointRadial((minute / DAY_MIN) * 2 * Math.PI, radius)
