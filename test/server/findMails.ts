import {readFileSync} from 'node:fs'

import {MAILBOX_FILE} from '@dev/backend/startMailCatcher'

/** Returns the messages that the local SMTP server has received and that contain `text`. */
export const findMails = (text: string) =>
  readFileSync(MAILBOX_FILE, 'utf8')
    .split('\n')
    .filter(line => line.includes(text))
    .map(line => JSON.parse(line))
