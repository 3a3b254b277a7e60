import {useRef, useState} from 'react'

/** Wraps an async `task` so that calls are ignored while it is running. */
export const useBusy = <Args extends unknown[]>(
  task: (...args: Args) => Promise<unknown>
): [isBusy: boolean, run: (...args: Args) => Promise<void>] => {
  const isRunning = useRef(false)
  const [isBusy, setIsBusy] = useState(false)

  const run = async (...args: Args): Promise<void> => {
    if (isRunning.current) return

    isRunning.current = true
    setIsBusy(true)

    try {
      await task(...args)
    } finally {
      isRunning.current = false
      setIsBusy(false)
    }
  }

  return [isBusy, run]
}
