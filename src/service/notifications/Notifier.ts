export type Notice = 'sensingStopped' | 'appClosed'

export interface Notifier {
  /** Replaces the scheduled alarm notifications. They ring even when the app is closed. */
  setAlarms: (instants: number[]) => Promise<void>
  /** Shows a silent notification, replacing an earlier one for the same `notice`. */
  show: (notice: Notice) => Promise<void>
  dismiss: (notice: Notice) => Promise<void>
}
