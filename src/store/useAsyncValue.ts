import {useCallback, useEffect, useState} from 'react'

import {Loadable} from '@utility/Loadable'

type Outcome<Value> = {status: 'failed'} | {status: 'ready'; value: Value}

/** Runs `load`, which must be memoised. A new `revision` reloads and keeps the current value meanwhile; null pauses. */
export const useAsyncValue = <Value>(load: () => Promise<Value>, revision: number | null = 0): Loadable<Value> => {
  const [settled, setSettled] = useState<{load: unknown; outcome: Outcome<Value>} | null>(null)
  const [attempt, setAttempt] = useState(0)

  const retry = useCallback(() => {
    setSettled(null)
    setAttempt(count => count + 1)
  }, [])

  useEffect(() => {
    if (revision === null) return

    let isCurrent = true

    load().then(
      value => isCurrent && setSettled({load, outcome: {status: 'ready', value}}),
      () => isCurrent && setSettled({load, outcome: {status: 'failed'}})
    )

    return () => {
      isCurrent = false
    }
  }, [load, revision, attempt])

  return settled?.load === load ? {...settled.outcome, retry} : {status: 'loading', retry}
}
