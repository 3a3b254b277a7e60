import {BackgroundTaskResult, registerTaskAsync} from 'expo-background-task'
import {defineTask} from 'expo-task-manager'

import {ignoreErrors} from '@utility/ignoreErrors'

import {Services} from '../Services'
import {warnIfClosed} from './warnIfClosed'

const TASK_NAME = 'morning-check'
const INTERVAL_MIN = 60

/** Call at the top level of the entry point, because the system may start the app headless for this task. */
export const defineMorningCheck = (services: Services): void => {
  defineTask(TASK_NAME, () =>
    warnIfClosed(services).then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed
    )
  )
  void ignoreErrors(() => registerTaskAsync(TASK_NAME, {minimumInterval: INTERVAL_MIN}))
}
