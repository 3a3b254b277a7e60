import {ReactElement, useEffect, useState} from 'react'
import {useWindowDimensions, View} from 'react-native'

import {useStore} from 'zustand'

import {PulseResult} from '@analysis/pulse/analysePulse'
import {AppText} from '@components/AppText'
import {Callout} from '@components/Callout'
import {Card} from '@components/Card'
import {Heading} from '@components/Heading'
import {useAnnouncement} from '@components/useAnnouncement'
import {PULSE_TEXT} from '@constants/wording/pulse'
import {CameraErrorCode} from '@service/pulse/PulseCamera'
import {useServices} from '@store/AppContext'
import {createLivePulse} from '@store/pulse/createLivePulse'
import {useCameraWatchdog} from '@store/pulse/useCameraWatchdog'
import {layout} from '@styles/layout'

import styles from '../index.styled'
import {Countdown} from './Countdown'
import {Vignette} from './Vignette'
import {Waveform} from './Waveform'

const RING_TO_LENS = 52

interface Props {
  onResult: (result: PulseResult) => void
  onError: (errorCode: CameraErrorCode) => void
}

export const Measuring = ({onResult, onError}: Props): ReactElement => {
  const {PulseCamera} = useServices()
  const [live] = useState(createLivePulse)
  const guidance = useStore(live, state => state.guidance)
  const isCounting = useStore(live, state => state.isCounting)
  const result = useStore(live, state => state.result)
  const size = Math.min(270, useWindowDimensions().height * 0.31)
  const {title, body, signal} = PULSE_TEXT.guidance[guidance]

  useAnnouncement(title)
  useCameraWatchdog(live, onError)

  useEffect(() => {
    if (result) onResult(result)
  }, [result, onResult])

  return (
    <View style={layout.hero}>
      <View style={layout.centre}>
        <View style={[styles.lens, {width: size - RING_TO_LENS, height: size - RING_TO_LENS}]}>
          <PulseCamera isExposureLocked={isCounting} onSample={live.getState().addSample} onError={onError} />

          <Vignette />
        </View>

        <Countdown live={live} size={size} />
      </View>

      <View style={styles.guidance}>
        <Heading type="heading" isCentred>
          {title}
        </Heading>

        <AppText tone="quiet" isCentred>
          {body}
        </AppText>
      </View>

      <Card style={styles.wide}>
        <Callout kind={guidance === 'good' ? 'success' : 'hint'} text={signal} />

        <Waveform live={live} />
      </Card>
    </View>
  )
}
