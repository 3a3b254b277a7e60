import {ReactElement, useState} from 'react'

import {useStore} from 'zustand'

import {Action, Choice, Toggle} from './controls'
import {TEST_LOGIN} from '../backend/demoProject'
import {corruptSongs, deleteSongs} from '../browser/browserMediaStore'
import {DevHarness} from '../browser/createDevHarness'
import {ROUTINES} from '../sampleHistory/createSampleHistory'

export const DataControls = ({harness}: {harness: DevHarness}): ReactElement => {
  const simulation = useStore(harness.simulation)
  const [days, setDays] = useState(90)
  const [routine, setRoutine] = useState<(typeof ROUTINES)[number]>('regular')
  const set = harness.simulation.setState

  const setMinimalBuild = (isMinimalBuild: boolean): void => {
    set({isMinimalBuild})
    location.reload()
  }

  return (
    <>
      <fieldset>
        <legend>Sample history</legend>

        <Choice label="Days" options={[1, 3, 30, 90, 1825, 3650]} value={days} onChange={setDays} />

        <Choice label="Routine" options={ROUTINES} value={routine} onChange={setRoutine} />

        <Action label="Load" run={() => harness.loadHistory({days, routine})} />
      </fieldset>

      <fieldset>
        <legend>Store and account</legend>

        <Choice
          label="Next purchase"
          options={['purchased', 'cancelled', 'refused']}
          value={simulation.purchaseOutcome}
          onChange={purchaseOutcome => set({purchaseOutcome})}
        />

        <Action label="Grant Premium" run={harness.grantPremium} />

        <Action label="Let it lapse" run={harness.expirePremium} />

        <Action label="Lose the song" run={deleteSongs} />

        <Action label="Corrupt the song" run={corruptSongs} />

        <Toggle
          label="No billing, media store or Firebase"
          value={simulation.isMinimalBuild}
          onChange={setMinimalBuild}
        />

        <output>{`Test login: ${TEST_LOGIN.email} / ${TEST_LOGIN.password}`}</output>
      </fieldset>
    </>
  )
}
