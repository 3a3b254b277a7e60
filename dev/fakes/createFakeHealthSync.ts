import {toStageSegments} from '@data/converters/toStageSegments'
import {HealthAccess, HealthSync} from '@service/health/HealthSync'

import {Simulation} from './simulation'

export const createFakeHealthSync = (simulation: Simulation): HealthSync => {
  const getAccess = async (): Promise<HealthAccess> => simulation.getState().healthAccess

  const writeEntry = async (id: string, line: string): Promise<void> =>
    simulation.setState(({healthEntries}) => ({healthEntries: {...healthEntries, [id]: line}}))

  return {
    checkAccess: getAccess,
    requestAccess: getAccess,
    writeNight: night => writeEntry(night.id, `Sleep ${night.date}, ${toStageSegments(night).length} stages`),
    writeReading: ({id, bpm, takenAt}) => writeEntry(id, `Pulse ${takenAt.slice(0, 10)}, ${bpm} bpm`),
    remove: async (_, id) =>
      simulation.setState(({healthEntries: {[id]: removed, ...others}}) => ({healthEntries: others}))
  }
}
