import {ReactElement} from 'react'
import {View} from 'react-native'

import {AppText} from '@components/AppText'
import {Icon} from '@components/Icon'
import {MINUTE_MS} from '@constants/time'
import {NIGHT_TEXT} from '@constants/wording/night'
import {OpenNight} from '@data/models/OpenNight'
import {TimeFormat, useTimeFormat} from '@store/device/useTimeFormat'
import {layout} from '@styles/layout'

const describeAlarm = ({alarm, phase, timeZone}: OpenNight, format: TimeFormat): string => {
  if (!alarm) return NIGHT_TEXT.noAlarm
  if (phase.name === 'snoozed') return NIGHT_TEXT.snoozedUntil(format.formatTime(phase.until, timeZone))

  return format.formatRange(alarm.dueAt - alarm.windowMin * MINUTE_MS, alarm.dueAt, timeZone)
}

export const AlarmLine = ({night}: {night: OpenNight}): ReactElement => (
  <View accessible style={[layout.row, layout.centre]}>
    <View role="img" aria-label={NIGHT_TEXT.alarm}>
      <Icon name={night.alarm ? 'alarm-outline' : 'notifications-off-outline'} tone="ember" />
    </View>

    <AppText type="lead" tone="ember" style={layout.shrink}>
      {describeAlarm(night, useTimeFormat())}
    </AppText>
  </View>
)
