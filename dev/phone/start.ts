import 'react-native-get-random-values'

import {registerRootComponent} from 'expo'

import {createCloud} from '@service/cloud/createCloud'
import {openFirebase} from '@service/cloud/openFirebase'
import {createPhoneServices} from '@service/createPhoneServices'
import {defineMorningCheck} from '@service/night/defineMorningCheck'

import {deviceMediaStore} from './deviceMediaStore'
import {createRoot} from '../../App'
import {DEMO_PROJECT, connectEmulators} from '../backend/demoProject'
import {createSandboxBilling} from '../fakes/createSandboxBilling'

// Sensors, audio, camera and health store are real. Billing is the sandbox, and Firebase is the emulators.
const phone = createPhoneServices({billing: null, mediaStore: deviceMediaStore})
const cloud = createCloud(...connectEmulators(...openFirebase(DEMO_PROJECT)), phone.network)
const services = {...phone, cloud, billing: createSandboxBilling({...phone, cloud})}

defineMorningCheck(services)
registerRootComponent(createRoot(services))
