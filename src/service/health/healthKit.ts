import {
  AuthorizationStatus,
  authorizationStatusFor,
  CategoryValueSleepAnalysis,
  ComparisonPredicateOperator,
  deleteObjects,
  isHealthDataAvailable,
  requestAuthorization,
  saveCategorySample,
  saveQuantitySample
} from '@kingstinct/react-native-healthkit'

import {toStageSegments} from '@data/converters/toStageSegments'

import {HealthSync} from './HealthSync'

const TYPES = {night: 'HKCategoryTypeIdentifierSleepAnalysis', reading: 'HKQuantityTypeIdentifierHeartRate'} as const
const ID_KEY = 'LullwakeId'

// HKError.errorNoData: no sample matches the predicate.
const NO_DATA_ERROR = /com\.apple\.healthkit Code=11\b/

const STAGE_VALUES = {
  awake: CategoryValueSleepAnalysis.awake,
  light: CategoryValueSleepAnalysis.asleepCore,
  deep: CategoryValueSleepAnalysis.asleepDeep,
  rem: CategoryValueSleepAnalysis.asleepREM
}

const checkAccess: HealthSync['checkAccess'] = async () => {
  if (!isHealthDataAvailable()) return 'unavailable'

  const canWrite = Object.values(TYPES).every(
    type => authorizationStatusFor(type) === AuthorizationStatus.sharingAuthorized
  )

  return canWrite ? 'granted' : 'denied'
}

const remove: HealthSync['remove'] = async (kind, id) => {
  // A filter with an undefined value would match every sample that has ID_KEY.
  if (!id) throw new Error(`Cannot remove ${kind} samples: id is empty`)

  try {
    await deleteObjects(TYPES[kind], {
      metadata: {withMetadataKey: ID_KEY, operatorType: ComparisonPredicateOperator.equalTo, value: id}
    })
  } catch (error) {
    if (!NO_DATA_ERROR.test(String(error))) throw error
  }
}

export const healthKit: HealthSync = {
  checkAccess,
  remove,

  // requestAuthorization resolves regardless of the user's decision, so the status is read afterwards.
  requestAccess: async () => {
    if (isHealthDataAvailable()) await requestAuthorization({toShare: Object.values(TYPES)})

    return checkAccess()
  },

  // HealthKit has no session: one in-bed sample spans the stages.
  writeNight: async night => {
    const saveSample = (
      value: CategoryValueSleepAnalysis,
      from: number | string,
      to: number | string
    ): Promise<unknown> =>
      saveCategorySample(TYPES.night, value, new Date(from), new Date(to), {
        [ID_KEY]: night.id,
        HKTimeZone: night.timeZone
      })

    await remove('night', night.id)
    await saveSample(CategoryValueSleepAnalysis.inBed, night.startAt, night.endAt)

    for (const {stage, from, to} of toStageSegments(night)) await saveSample(STAGE_VALUES[stage], from, to)
  },

  writeReading: async ({id, bpm, takenAt}) => {
    await remove('reading', id)
    await saveQuantitySample(TYPES.reading, 'count/min', bpm, new Date(takenAt), new Date(takenAt), {[ID_KEY]: id})
  }
}
