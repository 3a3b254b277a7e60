import {ReactElement, useCallback, useState} from 'react'

import {useIsFocused} from '@react-navigation/native'

import {PulseResult} from '@analysis/pulse/analysePulse'
import {PillButton} from '@components/PillButton'
import {StateMessage} from '@components/StateMessage'
import {ScreenProps} from '@constants/routes'
import {COMMON_TEXT} from '@constants/wording/common'
import {PULSE_TEXT} from '@constants/wording/pulse'
import {Measurement} from '@service/pulse/findNightLink'
import {useActions, useServices, useStoreValue} from '@store/AppContext'

import {Instruction} from './components/Instruction'
import {Measuring} from './components/Measuring'
import {PulsePage} from './components/PulsePage'
import {Result} from './components/Result'

type Failure = keyof typeof PULSE_TEXT.failures
type Step = 'instruction' | 'measuring' | {failure: Failure} | {measurement: Measurement}

export const PulseCheckScreen = ({navigation, route: {params}}: ScreenProps<'PulseCheck'>): ReactElement => {
  const {clock} = useServices()
  const {openSettings, request} = useActions('device')
  const permission = useStoreValue('device', state => state.permissions.camera)
  const isAppActive = useStoreValue('device', state => state.isActive)
  const isFocused = useIsFocused()
  const [step, setStep] = useState<Step>('instruction')
  const nightId = params?.nightId
  const startMeasuring = (): void => setStep('measuring')
  const handleFailure = useCallback((failure: Failure) => setStep({failure}), [])

  const handleResult = useCallback(
    ({bpm, reason}: PulseResult) =>
      setStep(reason ? {failure: reason} : {measurement: {bpm: Math.round(bpm), takenAt: clock.now(), nightId}}),
    [clock, nightId]
  )

  const closeScreen = (): void => {
    if (!params?.isFromMorning) return navigation.goBack()

    navigation.reset({routes: [{name: 'Tabs'}, {name: 'NightDetail', params: {nightId}}]})
  }

  if (typeof step === 'object' && 'measurement' in step) {
    return <Result measurement={step.measurement} onSaved={closeScreen} onRetry={startMeasuring} />
  }

  if (permission === 'denied' || (step === 'measuring' && permission !== 'granted')) {
    return (
      <PulsePage footer={<PillButton label={COMMON_TEXT.openSettings} onPress={openSettings} />}>
        <StateMessage icon="camera" title={PULSE_TEXT.deniedTitle} body={PULSE_TEXT.deniedBody} />
      </PulsePage>
    )
  }

  if (step === 'instruction') return <Instruction onStart={() => request('camera').then(startMeasuring)} />

  if (step === 'measuring') {
    return (
      <PulsePage footer={<PillButton label={COMMON_TEXT.cancel} variant="outline" onPress={navigation.goBack} />}>
        {isAppActive && isFocused && <Measuring onResult={handleResult} onError={handleFailure} />}
      </PulsePage>
    )
  }

  return (
    <PulsePage
      footer={<PillButton label={PULSE_TEXT.retry} onPress={startMeasuring} />}
      announcement={PULSE_TEXT.failures[step.failure].title}>
      <StateMessage icon="heart-dislike" tone="pulse" {...PULSE_TEXT.failures[step.failure]} />
    </PulsePage>
  )
}
