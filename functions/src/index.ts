import {initializeApp} from 'firebase-admin/app'

initializeApp()

export {backupSnapshot} from './backupSnapshot'
export {deleteAccount} from './deleteAccount'
export {deleteBackup} from './deleteBackup'
export {restoreSnapshot} from './restoreSnapshot'
export {sendFeedback} from './sendFeedback'
