/** Ends a subscription, a timer or a sound. */
export type Cancel = () => void
