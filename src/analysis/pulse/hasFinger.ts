import type {FrameSample} from '@data/models/Pulse'

const MIN_RED = 30
const MIN_SATURATION = 0.4

/** Detects a torch-lit fingertip on the lens by the red saturation of the frame. */
export const hasFinger = ({red, green, blue}: FrameSample): boolean =>
  red >= MIN_RED && red - Math.max(green, blue) >= MIN_SATURATION * red
