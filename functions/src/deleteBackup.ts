import {onCall} from 'firebase-functions/https'

import {requireUser} from './guards'
import {wipeBackup} from './wipeBackup'

/** Requires no subscription. */
export const deleteBackup = onCall(request => wipeBackup(requireUser(request)))
