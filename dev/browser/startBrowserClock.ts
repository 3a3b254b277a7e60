import {createVirtualClock, VirtualClock} from '../fakes/createVirtualClock'
import {Simulation} from '../fakes/simulation'

const OFFSET_KEY = 'dev.clockOffset'
const STEP_MS = 33

/** Starts a virtual clock that follows real time multiplied by `speed`. Its offset persists across reloads. */
export const startBrowserClock = (simulation: Simulation): VirtualClock => {
  let steppedAt = Date.now()
  const clock = createVirtualClock(
    steppedAt + Number(localStorage.getItem(OFFSET_KEY)),
    Intl.DateTimeFormat().resolvedOptions().timeZone
  )

  const persistOffsetAfter =
    (move: (ms: number) => void) =>
    (ms: number): void => {
      move(ms)
      localStorage.setItem(OFFSET_KEY, String(clock.now() - steppedAt))
    }

  const advance = persistOffsetAfter(clock.advance)
  const shift = persistOffsetAfter(clock.shift)

  setInterval(() => {
    const elapsedMs = Math.max(0, Date.now() - steppedAt)

    steppedAt += elapsedMs
    advance(elapsedMs * simulation.getState().speed)
  }, STEP_MS)

  return {...clock, advance, shift}
}
