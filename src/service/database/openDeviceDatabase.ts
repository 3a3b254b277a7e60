import {openDatabaseAsync} from 'expo-sqlite'

import {createDatabase} from './createDatabase'
import {Database} from './Database'

export const openDeviceDatabase = (): Database => createDatabase(() => openDatabaseAsync('lullwake.db'))
