import {ReactElement} from 'react'

import {registerRootComponent} from 'expo'
import {createRoot} from 'react-dom/client'

import {createDevHarness} from './createDevHarness'
import {App} from '../../App'
import {Panel} from '../panel/Panel'

import '../panel/panel.css'

const harness = createDevHarness()
const Root = (): ReactElement => <App app={harness.app} />

// expo-audio's web build ignores the promise of HTMLMediaElement.play(). The app detects the stall and retries.
window.addEventListener(
  'unhandledrejection',
  event => {
    if (!(event.reason instanceof DOMException && /play\(\)|supported source/.test(event.reason.message))) return

    event.preventDefault()
    event.stopImmediatePropagation()
  },
  {capture: true}
)

// Exposed for the browser tests and the console.
Object.assign(window, {harness})

registerRootComponent(Root)
// <body> is styled as the phone's frame, so the panel is mounted outside it.
createRoot(document.documentElement.appendChild(document.createElement('aside'))).render(<Panel harness={harness} />)
