import {ReactElement} from 'react'
import {View} from 'react-native'

import {range} from 'd3-array'
import {scaleSqrt} from 'd3-scale'
import Svg, {Path} from 'react-native-svg'

import {AppText} from '@components/AppText'
import {NIGHT_TEXT} from '@constants/wording/night'
import {useStoreValue} from '@store/AppContext'
import {COLORS} from '@styles/colors'
import {layout} from '@styles/layout'

const BAR_COUNT = 30
const BAR_PITCH = 8
const HEIGHT = 48

const toBarHeight = scaleSqrt([0, 5], [0.1, HEIGHT - 8]).clamp(true)

/** Plots the activity of the last `BAR_COUNT` epochs, as feedback that the sensor works. */
export const SensingStatus = ({usesMotion}: {usesMotion: boolean}): ReactElement => {
  const epochs = useStoreValue('night', state => state.activeNight?.epochs)
  const isSensing = useStoreValue('night', state => state.activeNight?.isSensing)
  const stoppedText = usesMotion ? NIGHT_TEXT.notSensing : NIGHT_TEXT.alarmOnly

  const bars = range(BAR_COUNT).map(bar => {
    const height = toBarHeight(epochs?.at(bar - BAR_COUNT)?.activity ?? 0)

    return `M${(bar + 0.5) * BAR_PITCH} ${(HEIGHT - height) / 2}v${height}`
  })

  return (
    <View style={[layout.centre, layout.stack]}>
      {isSensing && (
        <Svg width={BAR_COUNT * BAR_PITCH} height={HEIGHT} aria-hidden>
          <Path d={bars.join('')} stroke={COLORS.ember} strokeOpacity={0.7} strokeWidth={4} strokeLinecap="round" />
        </Svg>
      )}

      <AppText type="caption" tone="ember" isCentred>
        {isSensing ? NIGHT_TEXT.tracking : stoppedText}
      </AppText>
    </View>
  )
}
