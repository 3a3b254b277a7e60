import {ReactElement} from 'react'

import {useStore} from 'zustand'

import {NOTIFICATION_TEXT} from '@constants/wording/notifications'
import {PERMISSION_NAMES} from '@service/permissions/Permissions'

import {Choice, Toggle} from './controls'
import {DevHarness} from '../browser/createDevHarness'
import {SimulationState} from '../fakes/simulation'

const describePhone = (simulation: SimulationState): string =>
  [
    `Media volume ${Math.round(simulation.mediaVolume * 100)}%`,
    simulation.isDimmed && 'screen dimmed',
    simulation.isKeptAwake && 'kept awake',
    simulation.isTorchOn && 'torch on',
    simulation.secondAlarms.length > 0 &&
      `second alarm from ${new Date(simulation.secondAlarms[0]).toLocaleTimeString()}`,
    ...simulation.notices.map(notice => `notice: ${NOTIFICATION_TEXT[notice].title}`)
  ]
    .filter(Boolean)
    .join(', ')

export const PhoneControls = ({harness}: {harness: DevHarness}): ReactElement => {
  const simulation = useStore(harness.simulation)
  const set = harness.simulation.setState

  return (
    <>
      <fieldset>
        <legend>Phone</legend>

        {PERMISSION_NAMES.map(name => (
          <Toggle
            key={name}
            label={`Deny ${name}`}
            value={simulation.deniedPermissions.includes(name)}
            onChange={isDenied =>
              set({
                deniedPermissions: isDenied
                  ? [...simulation.deniedPermissions, name]
                  : simulation.deniedPermissions.filter(other => other !== name)
              })
            }
          />
        ))}

        <Toggle label="Offline" value={!simulation.isOnline} onChange={isOffline => set({isOnline: !isOffline})} />

        <Toggle
          label="In the background"
          value={simulation.isInBackground}
          onChange={isInBackground => set({isInBackground})}
        />

        <Toggle label="Low battery" value={simulation.isBatteryLow} onChange={isBatteryLow => set({isBatteryLow})} />

        <Choice
          label="Storage"
          options={['working', 'failing', 'slow']}
          value={simulation.storage}
          onChange={storage => set({storage})}
        />

        <output>{describePhone(simulation)}</output>
      </fieldset>

      <fieldset>
        <legend>Health store</legend>

        <Choice
          label="Access"
          options={['granted', 'denied', 'unavailable']}
          value={simulation.healthAccess}
          onChange={healthAccess => set({healthAccess})}
        />

        <output aria-label="Health store entries">
          {Object.values(simulation.healthEntries).join('\n') || 'Empty'}
        </output>
      </fieldset>
    </>
  )
}
