import {ReactElement, ReactNode} from 'react'
import {View} from 'react-native'

import {Gesture, GestureDetector} from 'react-native-gesture-handler'
import Svg from 'react-native-svg'

const SCRUB_SLOP = 6
const SLOW_TAP_MS = 5000

interface Props {
  /** Accessibility label of the chart. */
  summary: string
  width: number
  height: number
  onWidth: (width: number) => void
  /** Called with the touch's x on a tap or horizontal drag. Vertical drags scroll the page. */
  onScrub?: (x: number) => void
  children: ReactNode
}

export const ChartSurface = ({summary, width, height, onWidth, onScrub, children}: Props): ReactElement => {
  const handleScrub = ({x}: {x: number}): void => onScrub?.(x)

  const gesture = Gesture.Race(
    Gesture.Pan().runOnJS(true).activeOffsetX([-SCRUB_SLOP, SCRUB_SLOP]).onStart(handleScrub).onUpdate(handleScrub),
    Gesture.Tap().runOnJS(true).maxDistance(SCRUB_SLOP).maxDuration(SLOW_TAP_MS).onStart(handleScrub)
  )

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={summary}
        collapsable={false}
        // A hidden screen reports width 0. Ignore it, so that the chart is still drawn when the screen returns.
        onLayout={({nativeEvent: {layout}}) => layout.width > 0 && onWidth(layout.width)}
        style={{height}}>
        {width > 0 && (
          <Svg width={width} height={height} aria-hidden>
            {children}
          </Svg>
        )}
      </View>
    </GestureDetector>
  )
}
