import {createStore, StoreApi} from 'zustand'

import {MINUTE_MS} from '@constants/time'
import {createRetrier} from '@service/clock/createRetrier'
import {queueFeedback, sendQueuedFeedback} from '@service/feedback/feedbackQueue'
import {Services} from '@service/Services'

const RETRY_MS = 15 * MINUTE_MS

interface FeedbackState {
  /** Preserves the text when the form is closed. */
  draft: string
  actions: {
    setDraft: (draft: string) => void
    /** Queues `text`, and resolves to whether it was sent immediately. */
    submit: (text: string) => Promise<boolean>
    sendQueued: () => Promise<boolean>
  }
}

export type FeedbackStore = StoreApi<FeedbackState>

export const createFeedbackStore = (services: Services): FeedbackStore => {
  const sendQueued = createRetrier(services.clock, () => sendQueuedFeedback(services), RETRY_MS)

  return createStore<FeedbackState>()(set => ({
    draft: '',

    actions: {
      setDraft: draft => set({draft}),
      sendQueued,

      submit: async text => {
        await queueFeedback(services.database, text)
        set({draft: ''})

        return sendQueued()
      }
    }
  }))
}
