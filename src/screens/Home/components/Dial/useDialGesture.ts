import {useState} from 'react'

import {Gesture, PanGesture} from 'react-native-gesture-handler'
import {scheduleOnRN} from 'react-native-worklets'

import {createDialDrag} from '@analysis/alarm/createDialDrag'
import {useServices} from '@store/AppContext'

import {RING_THICKNESS, getRingRadius} from './geometry'

interface Options {
  size: number
  minute: number
  onDrag: (minute: number) => void
  onSet: (minute: number) => void
}

export const useDialGesture = ({size, minute, onDrag, onSet}: Options): PanGesture => {
  const {clock, haptics} = useServices()
  const [drag] = useState(() => createDialDrag(clock.now))
  const centre = size / 2
  const radius = getRingRadius(size)

  const handleMove = (x: number, y: number): void => {
    const stepped = drag.move(x - centre, y - centre)

    if (stepped === null) return

    haptics.tick()
    onDrag(stepped)
  }

  const handleBegin = (x: number, y: number): void => {
    drag.begin(minute, x - centre, y - centre)
    handleMove(x, y)
  }

  const handleEnd = (): void => onSet(drag.end())

  return Gesture.Pan()
    .manualActivation(true)
    .onTouchesDown(({allTouches}, state) => {
      'worklet'
      if (allTouches.length > 1) return

      const {x, y} = allTouches[0]

      // Fail for touches outside the ring, so that the page can still scroll.
      if (Math.abs(Math.hypot(x - centre, y - centre) - radius) > RING_THICKNESS) return state.fail()

      scheduleOnRN(handleBegin, x, y)
      state.activate()
    })
    .onTouchesMove(({allTouches}) => {
      'worklet'
      scheduleOnRN(handleMove, allTouches[0].x, allTouches[0].y)
    })
    .onEnd(() => {
      'worklet'
      scheduleOnRN(handleEnd)
    })
}
