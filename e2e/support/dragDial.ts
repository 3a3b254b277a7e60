import {Page} from '@playwright/test'
import {pointRadial} from 'd3-shape'

const KNOB_RADIUS = 25

/** Drags along the dial's ring between two minutes of day, in one gesture. */
export const dragDial = async (page: Page, fromMinute: number, toMinute: number) => {
  const dial = page.getByRole('slider', {name: 'Wake time'})

  await dial.hover()

  const {x, y, width} = await dial.boundingBox()
  const stepMin = 5 * Math.sign(toMinute - fromMinute)

  const moveTo = (minute: number) => {
    const [offsetX, offsetY] = pointRadial((minute / 1440) * 2 * Math.PI, width / 2 - KNOB_RADIUS)

    return page.mouse.move(x + width / 2 + offsetX, y + width / 2 + offsetY)
  }

  await moveTo(fromMinute)
  await page.mouse.down()
  for (let minute = fromMinute; minute !== toMinute; minute += stepMin) await moveTo(minute + stepMin)
  await page.mouse.up()
}
