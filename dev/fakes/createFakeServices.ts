import {Clock} from '@service/clock/Clock'
import {PermissionName, PermissionStatus} from '@service/permissions/Permissions'
import {Services} from '@service/Services'
import {Cancel} from '@utility/Cancel'

import {createFakeHealthSync} from './createFakeHealthSync'
import {createFakeMicrophone} from './createFakeMicrophone'
import {createFakeMotionSensor} from './createFakeMotionSensor'
import {Simulation, SimulationState} from './simulation'

type FakeServices = Pick<
  Services,
  | 'appState'
  | 'display'
  | 'haptics'
  | 'health'
  | 'mediaVolume'
  | 'microphone'
  | 'motion'
  | 'network'
  | 'notifier'
  | 'permissions'
  | 'readBattery'
>

const noop = (): void => undefined

/** Creates fakes, driven by `simulation`, for the services that exist only on a device. */
export const createFakeServices = (simulation: Simulation, clock: Clock): FakeServices => {
  const createSubscriber =
    (read: (state: SimulationState) => boolean) =>
    (onChange: (value: boolean) => void): Cancel =>
      simulation.subscribe((state, previous) => read(state) !== read(previous) && onChange(read(state)))

  const checkPermission = async (name: PermissionName): Promise<PermissionStatus> => {
    if (simulation.getState().deniedPermissions.includes(name)) return 'denied'

    return simulation.getState().requestedPermissions.includes(name) ? 'granted' : 'undetermined'
  }

  return {
    appState: {
      isActive: () => !simulation.getState().isInBackground,
      subscribe: createSubscriber(state => !state.isInBackground)
    },
    network: {
      isOnline: async () => simulation.getState().isOnline,
      subscribe: createSubscriber(state => state.isOnline)
    },
    motion: createFakeMotionSensor(simulation, clock),
    microphone: createFakeMicrophone(simulation, clock),
    health: createFakeHealthSync(simulation),
    haptics: {tick: noop, tap: noop, vibrate: noop},
    readBattery: async () =>
      simulation.getState().isBatteryLow ? {level: 0.15, isCharging: false} : {level: 0.8, isCharging: true},
    mediaVolume: {
      get: async () => simulation.getState().mediaVolume,
      set: async mediaVolume => simulation.setState({mediaVolume})
    },

    display: {
      setDimmed: async isDimmed => simulation.setState({isDimmed}),
      setKeptAwake: async isKeptAwake => simulation.setState({isKeptAwake})
    },

    notifier: {
      setAlarms: async secondAlarms => simulation.setState({secondAlarms}),
      show: async notice => simulation.setState(({notices}) => ({notices: [...new Set([...notices, notice])]})),
      dismiss: async notice =>
        simulation.setState(({notices}) => ({notices: notices.filter(shown => shown !== notice)}))
    },

    permissions: {
      check: checkPermission,
      // Simulates a user who grants every denied permission and returns to the app.
      openSettings: async () =>
        simulation.setState(({requestedPermissions, deniedPermissions}) => ({
          requestedPermissions: [...requestedPermissions, ...deniedPermissions],
          deniedPermissions: []
        })),

      request: name => {
        simulation.setState(({requestedPermissions}) => ({
          requestedPermissions: [...new Set([...requestedPermissions, name])]
        }))

        return checkPermission(name)
      }
    }
  }
}
