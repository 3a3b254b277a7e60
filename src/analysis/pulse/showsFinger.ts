import type {FrameSample} from '@data/models/Pulse'

const MIN_RED = 30
const MIN_SATURATION = 0.4

/** A lit fingertip turns the whole frame a saturated red. */
export const showsFinger = ({red, green, blue}: FrameSample): boolean =>
  red >= MIN_RED && red - Math.max(green, blue) >= MIN_SATURATION * red
