import {Database} from '@service/database/Database'

import {Simulation} from './simulation'

/** Wraps `database` so that calls reject or block according to the simulation's `storage` field. */
export const injectStorageFaults = (database: Database, simulation: Simulation): Database => {
  const waitForStateChange = (): Promise<void> =>
    new Promise(resolve => {
      const unsubscribe = simulation.subscribe(() => {
        unsubscribe()
        resolve()
      })
    })

  const runWithFaults = async <Result>(task: () => Promise<Result>): Promise<Result> => {
    while (simulation.getState().storage === 'slow') await waitForStateChange()
    if (simulation.getState().storage === 'failing') throw new Error('database or disk is full')

    return task()
  }

  return {
    run: (...query) => runWithFaults(() => database.run(...query)),
    all: (...query) => runWithFaults(() => database.all(...query)),
    transaction: task => runWithFaults(() => database.transaction(task))
  }
}
