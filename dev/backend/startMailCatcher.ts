import {appendFileSync, writeFileSync} from 'node:fs'
import {text} from 'node:stream/consumers'

import {SMTPServer} from 'smtp-server'

/** JSON Lines log of received mail, read by the tests. */
export const MAILBOX_FILE = 'dev/build/mail.jsonl'

const PORT = 2525

/** Starts a loopback SMTP server that prints each message and appends it to `MAILBOX_FILE`. */
export const startMailCatcher = (): SMTPServer => {
  writeFileSync(MAILBOX_FILE, '')

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,

    onData: async (stream, {envelope}, done) => {
      const message = await text(stream)

      console.log(`\n--- Mail ---\n${message}\n`)
      appendFileSync(MAILBOX_FILE, `${JSON.stringify({to: envelope.rcptTo.map(({address}) => address), message})}\n`)
      done()
    }
  })

  server.listen(PORT, '127.0.0.1')

  return server
}
