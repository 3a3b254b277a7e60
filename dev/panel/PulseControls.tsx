import {ReactElement} from 'react'

import {useStore} from 'zustand'

import {Choice, RecordingInput} from './controls'
import {DevHarness} from '../browser/createDevHarness'
import {FINGERTIP_FAULTS} from '../fingertip/simulateFingertip'
import {parsePulseRecording} from '../recordings/parsePulseRecording'

export const PulseControls = ({harness}: {harness: DevHarness}): ReactElement => {
  const {cameraError, fingertip, recordedClip} = useStore(harness.simulation)
  const set = harness.simulation.setState
  const setFingertip = (change: Partial<typeof fingertip>): void => set({fingertip: {...fingertip, ...change}})

  return (
    <fieldset>
      <legend>Fingertip</legend>

      <Choice
        label="Rate"
        options={[40, 50, 58, 60, 72, 90, 120, 160, 195]}
        value={fingertip.bpm}
        onChange={bpm => setFingertip({bpm})}
      />

      <Choice
        label="Shape"
        options={['pulse', 'sine']}
        value={fingertip.shape}
        onChange={shape => setFingertip({shape})}
      />

      <Choice
        label="Fault"
        options={[null, ...FINGERTIP_FAULTS]}
        value={fingertip.faults.at(0) ?? null}
        onChange={fault => setFingertip({faults: fault ? [fault] : []})}
      />

      <Choice
        label="Camera problem"
        options={[null, 'noCamera', 'noTorch', 'inUse']}
        value={cameraError}
        onChange={errorCode => set({cameraError: errorCode})}
      />

      <RecordingInput
        label="Recorded clip"
        loadedName={recordedClip?.name}
        onLoad={(name, text) => set({recordedClip: {name, frames: parsePulseRecording(text)}})}
        onClear={() => set({recordedClip: null})}
      />
    </fieldset>
  )
}
