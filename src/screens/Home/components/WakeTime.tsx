import {ReactElement, useState} from 'react'
import {View} from 'react-native'

import {getNextAlarmTime} from '@analysis/alarm/alarmTime'
import {AppText} from '@components/AppText'
import {SegmentedPicker} from '@components/SegmentedPicker'
import {MINUTE_MS} from '@constants/time'
import {COMMON_TEXT} from '@constants/wording/common'
import {HOME_TEXT} from '@constants/wording/home'
import {SMART_WINDOWS} from '@data/models/Night'
import {useActions, useStoreValue} from '@store/AppContext'
import {useTimeFormat} from '@store/device/useTimeFormat'
import {layout} from '@styles/layout'
import {formatDuration} from '@utility/formatDuration'
import {formatTimeOfDay, parseTimeOfDay} from '@utility/timeOfDay'
import {getMinuteOfDay} from '@utility/wallClock'

import {Dial} from './Dial'

const WINDOW_OPTIONS = SMART_WINDOWS.map(value => ({value, label: value ? formatDuration(value) : COMMON_TEXT.off}))

export const WakeTime = (): ReactElement => {
  const {setPreferences} = useActions('settings')
  const alarmTime = useStoreValue('settings', state => state.settings.alarmTime)
  const windowMin = useStoreValue('settings', state => state.settings.smartWindowMin)
  const now = useStoreValue('device', state => state.now)
  const timeZone = useStoreValue('device', state => state.timeZone)
  const format = useTimeFormat()
  // The setting is persisted only when the drag ends.
  const [draggedMinute, setDraggedMinute] = useState<number | null>(null)
  const minute = draggedMinute ?? parseTimeOfDay(alarmTime)
  const minutesLeft = Math.ceil((getNextAlarmTime(formatTimeOfDay(minute, true), now, timeZone) - now) / MINUTE_MS)

  const setAlarmMinute = (alarmMinute: number): void => {
    setPreferences({alarmTime: formatTimeOfDay(alarmMinute, true)})
    setDraggedMinute(null)
  }

  return (
    <View style={layout.stack}>
      <Dial
        minute={minute}
        nowMinute={getMinuteOfDay(now, timeZone)}
        windowMin={windowMin}
        timeLeft={HOME_TEXT.timeLeft(formatDuration(minutesLeft))}
        onDrag={setDraggedMinute}
        onSet={setAlarmMinute}
      />

      <View style={layout.spread}>
        <AppText>{HOME_TEXT.smartWindow}</AppText>

        {windowMin > 0 && (
          <AppText tone="dawn">{`${format.formatMinute(minute - windowMin)} – ${format.formatMinute(minute)}`}</AppText>
        )}
      </View>

      <SegmentedPicker
        label={HOME_TEXT.smartWindow}
        options={WINDOW_OPTIONS}
        value={windowMin}
        onChange={smartWindowMin => setPreferences({smartWindowMin})}
      />
    </View>
  )
}
