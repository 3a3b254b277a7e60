import {ReactElement} from 'react'

import {line} from 'd3-shape'
import Svg, {Path} from 'react-native-svg'
import {useStore} from 'zustand'

import {LivePulse, WAVEFORM_SAMPLE_COUNT} from '@store/pulse/createLivePulse'
import {COLORS} from '@styles/colors'

const WIDTH = 300
const HEIGHT = 76

const toPath = line<number>(
  (_, index) => (index * WIDTH) / WAVEFORM_SAMPLE_COUNT,
  wave => (HEIGHT / 2) * (1 - 0.9 * wave)
).digits(1)

export const Waveform = ({live}: {live: LivePulse}): ReactElement => (
  <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`} preserveAspectRatio="none" aria-hidden>
    <Path
      d={toPath(useStore(live, state => state.waveform)) ?? ''}
      stroke={COLORS.pulse}
      strokeWidth={3}
      strokeLinejoin="round"
      fill="none"
    />
  </Svg>
)
