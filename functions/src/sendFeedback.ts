import {HttpsError, onCall} from 'firebase-functions/https'
import {defineSecret, defineString} from 'firebase-functions/params'
import {createTransport} from 'nodemailer'

import {feedbackDecoder} from '@data/decoders/feedbackDecoder'

import {acquireFeedbackLease} from './acquireFeedbackLease'

const smtpUrl = defineSecret('SMTP_URL')
const sender = defineString('FEEDBACK_FROM', {description: 'The address that feedback mail comes from'})
const recipient = defineString('FEEDBACK_TO', {description: 'The address that feedback mail goes to'})

/** Idempotent per `id`. `text` goes only into the plain-text body, never into a header. */
export const sendFeedback = onCall<unknown>({secrets: [smtpUrl]}, async ({auth, data, rawRequest}): Promise<void> => {
  if (!feedbackDecoder.is(data))
    throw new HttpsError('invalid-argument', '"id" must be a UUID and "text" must have 10 to 2000 characters')

  const lease = await acquireFeedbackLease(data.id, auth?.uid ?? rawRequest.ip ?? 'unknown')

  if (!lease) return

  try {
    await createTransport(smtpUrl.value()).sendMail({
      from: sender.value(),
      to: recipient.value(),
      subject: 'Lullwake feedback',
      text: data.text
    })
  } catch (error) {
    await lease.delete()
    throw error
  }

  await lease.update({isSent: true})
})
