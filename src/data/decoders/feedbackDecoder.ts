import * as t from 'io-ts'

import {createDecoder, idDecoder} from './primitives'
import {Feedback, isValidFeedbackText} from '../models/Feedback'

export const feedbackDecoder: t.Type<Feedback> = t.type({
  id: idDecoder,
  text: createDecoder<string>('feedback', input => typeof input === 'string' && isValidFeedbackText(input))
})
