import AxeBuilder from '@axe-core/playwright'
import {expect, Page} from '@playwright/test'

const findLayoutFaults = () => {
  const isVisible = (element: Element) => element.checkVisibility() && element.getBoundingClientRect().width > 0
  const faults: string[] = []

  for (const text of [...document.querySelectorAll('body [dir="auto"]')].filter(isVisible)) {
    const {left, right} = text.getBoundingClientRect()

    const parentWidth = text.parentElement.getBoundingClientRect().width

    if (left < -1 || right > innerWidth + 1) faults.push(`Text outside the window: ${text.textContent}`)
    if (right - left > parentWidth + 1) faults.push(`Text wider than its parent: ${text.textContent}`)
  }

  for (const chart of [...document.querySelectorAll('svg')].filter(isVisible)) {
    const frame = chart.getBoundingClientRect()
    const labels = [...chart.querySelectorAll('text')]

    for (const [index, label] of labels.entries()) {
      const box = label.getBoundingClientRect()

      const hasOverlap = labels
        .slice(index + 1)
        .map(other => other.getBoundingClientRect())
        .some(
          other => box.left < other.right && other.left < box.right && Math.abs(box.top - other.top) < box.height * 0.8
        )

      if (hasOverlap) faults.push(`Chart labels overlap: ${label.textContent}`)
      if (box.left < frame.left - 1 || box.right > frame.right + 1)
        faults.push(`Chart label clipped: ${label.textContent}`)
    }
  }

  return faults
}

const measureScrollOverflow = () =>
  Math.max(
    0,
    ...[...document.querySelectorAll('body div')]
      .filter(element => getComputedStyle(element).overflowY === 'auto' && !element.closest('[aria-hidden="true"]'))
      .map(element => element.scrollHeight - element.clientHeight)
  )

const MAX_SCREENSHOT_HEIGHT = 4400

/** Checks the current screen with axe and for clipped text, and saves screenshots under test-results/screens. */
export const auditScreen = async (page: Page, name: string) => {
  const viewport = page.viewportSize()
  const path = `test-results/screens/${viewport.width}/${name}`
  const style = 'aside {display: none}'
  const overflow = await page.evaluate(measureScrollOverflow)

  await page.screenshot({path: `${path}.png`, style})

  if (overflow > 0) {
    await page.setViewportSize({...viewport, height: Math.min(MAX_SCREENSHOT_HEIGHT, viewport.height + overflow)})
    await page.screenshot({path: `${path}.full.png`, style})
    await page.setViewportSize(viewport)
  }

  const {violations} = await new AxeBuilder({page}).include('body').setLegacyMode().analyze()

  const seriousViolations = violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) => nodes.map(({html}) => `${id}: ${html}`))

  expect.soft(seriousViolations, `axe on ${name}`).toEqual([])
  expect.soft(await page.evaluate(findLayoutFaults), `layout of ${name}`).toEqual([])
}
