import {chromium} from '@playwright/test'

import {COLORS} from '@styles/colors'

import {getChromiumOptions} from './browser/chromium'

// SVG markup of the logo: a crescent above water.
const buildLogoMarkup = (moon: string, water: string): string => `
  <path d="M500 262a172 172 0 1 0 178 232 146 146 0 0 1-178-232z" fill="${moon}"/>
  <path d="M640 300l13 35 35 13-35 13-13 35-13-35-35-13 35-13z" fill="${water}"/>
  <path d="M352 672h320M428 740h168" stroke="${water}" stroke-width="34" stroke-linecap="round"/>`

const SKY = `
  <linearGradient id="sky" x2="0" y2="1">
    <stop stop-color="${COLORS.page}"/><stop offset=".6" stop-color="${COLORS.twilight}"/><stop offset="1" stop-color="${COLORS.rose}"/>
  </linearGradient>
  <rect x="112" y="112" width="800" height="800" fill="url(#sky)"/>`

const IMAGES = [
  {name: 'icon', size: 1024, viewBox: '112 112 800 800', content: SKY + buildLogoMarkup(COLORS.dawn, COLORS.text)},
  {name: 'mark', size: 1024, viewBox: '0 0 1024 1024', content: buildLogoMarkup(COLORS.dawn, COLORS.text)},
  {name: 'notification', size: 96, viewBox: '232 232 560 560', content: buildLogoMarkup('white', 'white')}
]

const renderIcons = async (): Promise<void> => {
  const browser = await chromium.launch(getChromiumOptions())
  const page = await browser.newPage({viewport: {width: 1200, height: 1200}})

  for (const {name, size, viewBox, content} of IMAGES) {
    await page.setContent(`<svg width="${size}" height="${size}" viewBox="${viewBox}">${content}</svg>`)
    await page.locator('svg').screenshot({path: `assets/images/${name}.png`, omitBackground: true})
  }

  await browser.close()
}

void renderIcons()
