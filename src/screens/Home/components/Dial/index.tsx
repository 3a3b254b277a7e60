import {ReactElement} from 'react'
import {useWindowDimensions, View} from 'react-native'

import {GestureDetector} from 'react-native-gesture-handler'

import {DIAL_STEP_MIN} from '@analysis/alarm/createDialDrag'
import {AppText} from '@components/AppText'
import {BigTime} from '@components/BigTime'
import {IconButton} from '@components/IconButton'
import {DAY_MIN} from '@constants/time'
import {HOME_TEXT} from '@constants/wording/home'
import {useTimeFormat} from '@store/device/useTimeFormat'
import {layout} from '@styles/layout'
import {clamp} from '@utility/clamp'

import {DialFace} from './DialFace'
import {DialHands} from './DialHands'
import {DIAL_SIZE} from './geometry'
import styles from './index.styled'
import {useDialGesture} from './useDialGesture'

const STEPS = [
  {name: 'increment', label: HOME_TEXT.later, minutes: DIAL_STEP_MIN},
  {name: 'decrement', label: HOME_TEXT.earlier, minutes: -DIAL_STEP_MIN},
  {name: 'hourLater', label: HOME_TEXT.hourLater, minutes: 60},
  {name: 'hourEarlier', label: HOME_TEXT.hourEarlier, minutes: -60}
]

interface Props {
  minute: number
  nowMinute: number
  windowMin: number
  timeLeft: string
  onDrag: (minute: number) => void
  onSet: (minute: number) => void
}

export const Dial = ({minute, nowMinute, windowMin, timeLeft, onDrag, onSet}: Props): ReactElement => {
  const size = Math.round(clamp(useWindowDimensions().height * 0.345, DIAL_SIZE.min, DIAL_SIZE.max))
  const gesture = useDialGesture({size, minute, onDrag, onSet})
  const time = useTimeFormat().formatMinute(minute)
  // "10:30 AM" is wider than "07:00" or "7:00 AM".
  const timeWidthEm = time.length > 7 ? 3.7 : 3.1
  const applyStep = (action: string): void => onSet(minute + (STEPS.find(({name}) => name === action)?.minutes ?? 0))

  return (
    <View style={layout.centre}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          // role="slider" does not set the adjustable trait on iOS.
          accessibilityRole="adjustable"
          aria-label={HOME_TEXT.dial}
          aria-valuemin={0}
          aria-valuemax={DAY_MIN}
          aria-valuenow={minute}
          aria-valuetext={`${time}, ${timeLeft}`}
          accessibilityActions={STEPS}
          onAccessibilityAction={({nativeEvent}) => applyStep(nativeEvent.actionName)}
          collapsable={false}
          style={{width: size, height: size}}>
          <DialFace size={size} />

          <DialHands size={size} minute={minute} nowMinute={nowMinute} windowMin={windowMin} />

          <View style={layout.overlay}>
            <BigTime time={time} type="dial" maxSize={(size - 140) / timeWidthEm} />

            <AppText type="caption" tone="quiet" maxSize={17}>
              {timeLeft}
            </AppText>
          </View>
        </View>
      </GestureDetector>

      <View style={styles.steppers}>
        <IconButton icon="remove" label={HOME_TEXT.earlier} isFilled onPress={() => applyStep('decrement')} />

        <IconButton icon="add" label={HOME_TEXT.later} isFilled onPress={() => applyStep('increment')} />
      </View>
    </View>
  )
}
