import {createExpoModule} from './createExpoModule'

const STATUS_AVAILABLE = 2

export const BackgroundTask = createExpoModule('ExpoBackgroundTask', {
  getStatusAsync: async () => STATUS_AVAILABLE,
  registerTaskAsync: jest.fn(async () => undefined)
})

const TaskManager = createExpoModule('ExpoTaskManager', {
  EVENT_NAME: 'TaskManager.executeTask',
  isTaskRegisteredAsync: async () => false,
  notifyTaskFinishedAsync: jest.fn()
})

/** Starts `taskName` as the system does, and resolves to its result. */
export const runBackgroundTask = taskName =>
  new Promise(resolve => {
    TaskManager.notifyTaskFinishedAsync.mockImplementationOnce((_, {result}) => resolve(result))
    TaskManager.emit(TaskManager.EVENT_NAME, {executionInfo: {eventId: 'event-1', taskName}})
  })
