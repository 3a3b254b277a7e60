import {ReactElement} from 'react'
import {View} from 'react-native'

import {useStore} from 'zustand'

import {PULSE_CHECK_MS} from '@analysis/pulse/createPulseMeter'
import {AppText} from '@components/AppText'
import {ProgressRing} from '@components/ProgressRing'
import {useAnnouncement} from '@components/useAnnouncement'
import {SECOND_MS} from '@constants/time'
import {PULSE_TEXT} from '@constants/wording/pulse'
import {LivePulse} from '@store/pulse/createLivePulse'

const ANNOUNCE_INTERVAL_SEC = 5

interface Props {
  live: LivePulse
  size: number
}

export const Countdown = ({live, size}: Props): ReactElement => {
  const elapsedMs = useStore(live, state => state.elapsedMs)
  const progress = elapsedMs / PULSE_CHECK_MS
  const secondsLeft = Math.ceil((PULSE_CHECK_MS - elapsedMs) / SECOND_MS)
  const announcedSeconds = Math.ceil(secondsLeft / ANNOUNCE_INTERVAL_SEC) * ANNOUNCE_INTERVAL_SEC

  useAnnouncement(progress > 0 && progress < 1 ? PULSE_TEXT.secondsLeft(announcedSeconds) : undefined)

  return (
    <View
      accessible
      role="progressbar"
      aria-label={PULSE_TEXT.progress}
      aria-valuetext={PULSE_TEXT.secondsLeft(secondsLeft)}>
      <ProgressRing size={size} thickness={14} progress={progress} tone="pulse">
        <AppText type="dial" maxSize={size / 4.6}>{`${secondsLeft} s`}</AppText>

        <AppText maxSize={22}>{PULSE_TEXT.toGo}</AppText>
      </ProgressRing>
    </View>
  )
}
