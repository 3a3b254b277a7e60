export const FEEDBACK_LENGTH = {min: 10, max: 2000}

export interface Feedback {
  id: string
  text: string
}

/** Shared by the form and the server. */
export const isValidFeedbackText = (text: string): boolean =>
  text.trim().length >= FEEDBACK_LENGTH.min && text.length <= FEEDBACK_LENGTH.max
