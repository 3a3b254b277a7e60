import {ReactElement} from 'react'

import {useStore} from 'zustand'

import {HOUR_MS} from '@constants/time'

import {Action, Choice, RecordingInput, Toggle} from './controls'
import {DevHarness} from '../browser/createDevHarness'
import {parseNightRecording} from '../recordings/parseNightRecording'

export const NightControls = ({harness}: {harness: DevHarness}): ReactElement => {
  const simulation = useStore(harness.simulation)
  const isNight = useStore(harness.app.stores.night, state => state.activeNight !== null)
  const set = harness.simulation.setState

  return (
    <fieldset>
      <legend>Night</legend>

      <Action label="Go to bedtime" isDisabled={isNight} run={harness.goToBedtime} />

      <Action label="Skip to the wake window" isDisabled={!isNight} run={harness.skipToWakeWindow} />

      <Action label="Skip 1 h" run={() => harness.advanceTime(HOUR_MS)} />

      <Action label="Close the app for 10 h" run={() => harness.closeAppFor(10 * HOUR_MS)} />

      <Choice label="Speed" options={[1, 10, 120, 600]} value={simulation.speed} onChange={speed => set({speed})} />

      <Choice
        label="Sleeper"
        options={['calm', 'restless', 'still']}
        value={simulation.sleeper}
        onChange={sleeper => set({sleeper})}
      />

      <Toggle label="Snores" value={simulation.snores} onChange={snores => set({snores})} />

      <RecordingInput
        label="Recorded night"
        loadedName={simulation.recordedNight?.name}
        onLoad={(name, text) => set({recordedNight: {name, activity: parseNightRecording(text).activity}})}
        onClear={() => set({recordedNight: null})}
      />
    </fieldset>
  )
}
