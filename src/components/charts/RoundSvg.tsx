import {ReactElement, ReactNode} from 'react'

import Svg from 'react-native-svg'

interface Props {
  size: number
  children: ReactNode
}

/** A square drawing whose origin is its centre. */
export const RoundSvg = ({size, children}: Props): ReactElement => (
  <Svg width={size} height={size} viewBox={`${-size / 2} ${-size / 2} ${size} ${size}`} aria-hidden>
    {children}
  </Svg>
)
