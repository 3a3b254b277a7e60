import {test} from './test'

const DEVICES = [
  {title: '390 x 844, Large text', viewport: {width: 390, height: 844}, locale: 'en-GB', textScale: 'large'},
  {title: '360 x 640, Extra large text', viewport: {width: 360, height: 640}, locale: 'en-US', textScale: 'xlarge'}
]

/** Defines the tests once for a typical phone, and once for a small one with a 12-hour clock. */
export const describeDevices = (defineTests: (settings: {textScale: string}) => void) => {
  for (const {title, viewport, locale, textScale} of DEVICES) {
    test.describe(title, () => {
      test.use({viewport, locale})
      defineTests({textScale})
    })
  }
}
