import {pointRadial} from 'd3-shape'
import fc from 'fast-check'

import {createDialDrag} from '../createDialDrag'

const toPoint = minute => pointRadial((minute / 1440) * 2 * Math.PI, 120)

const beginDrag = (knobMinute, touchMinute = knobMinute) => {
  const clock = {timeMs: 0}
  const drag = createDialDrag(() => clock.timeMs)

  drag.begin(knobMinute, ...toPoint(touchMinute))

  return {clock, drag}
}

test('one drag reaches any 5-minute step from any other', () => {
  const steps = fc.nat(287).map(step => step * 5)

  fc.assert(
    fc.property(steps, steps, (from, to) => {
      const {drag} = beginDrag(from)

      drag.move(...toPoint(to))
      expect(drag.end()).toBe(to)
    }),
    {seed: 1}
  )
})

test('an off-centre touch on the knob does not move it', () => {
  const {drag} = beginDrag(420, 450)

  expect(drag.move(...toPoint(450))).toBeNull()
})

test('a touch on the boundary between two steps does not change the step', () => {
  const {drag} = beginDrag(420)

  expect(drag.move(...toPoint(422.8))).toBeNull()
})

test.each([
  ['is ignored just before the release', 30, 390],
  ['is kept if the touch then stays', 300, 395]
])('a small movement after a dwell %s', (_, holdMs, expected) => {
  const {clock, drag} = beginDrag(420)

  drag.move(...toPoint(390))
  clock.timeMs += 500
  drag.move(...toPoint(395))
  clock.timeMs += holdMs
  expect(drag.end()).toBe(expected)
})
