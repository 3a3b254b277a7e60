// Polyfills crypto.getRandomValues, which uuid needs and Hermes lacks.
import 'react-native-get-random-values'

import {registerRootComponent} from 'expo'

import {createPhoneServices} from '@service/createPhoneServices'
import {defineMorningCheck} from '@service/night/defineMorningCheck'

import {createRoot} from './App'

// A store release injects its `Billing` and `MediaStore` here. With null, purchases and My song are unavailable.
const services = createPhoneServices({billing: null, mediaStore: null})

defineMorningCheck(services)
registerRootComponent(createRoot(services))
