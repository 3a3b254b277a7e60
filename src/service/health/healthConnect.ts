import {
  deleteRecordsByUuids,
  DeviceType,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  insertRecords,
  Metadata,
  RecordingMethod,
  requestPermission,
  SdkAvailabilityStatus,
  SleepStageType
} from 'react-native-health-connect'

import {SECOND_MS} from '@constants/time'
import {toStageSegments} from '@data/converters/toStageSegments'
import {toIso} from '@utility/wallClock'

import {HealthSync} from './HealthSync'

const TYPES = {night: 'SleepSession', reading: 'HeartRate'} as const

// Deleting an unknown id can fail with a generic IPC error, which only its message identifies.
const UNKNOWN_ID_ERROR = /invalid UID/i

const STAGE_TYPES = {
  awake: SleepStageType.AWAKE,
  light: SleepStageType.LIGHT,
  deep: SleepStageType.DEEP,
  rem: SleepStageType.REM
}

// An insert with an existing clientRecordId replaces that record.
const buildMetadata = ({id, updatedAt}: {id: string; updatedAt: string}): Metadata => ({
  clientRecordId: id,
  clientRecordVersion: Date.parse(updatedAt),
  recordingMethod: RecordingMethod.RECORDING_METHOD_ACTIVELY_RECORDED,
  device: {type: DeviceType.TYPE_PHONE}
})

const checkAccess: HealthSync['checkAccess'] = async () => {
  if ((await getSdkStatus()) !== SdkAvailabilityStatus.SDK_AVAILABLE || !(await initialize())) return 'unavailable'

  const writable = (await getGrantedPermissions()).filter(({accessType}) => accessType === 'write')

  return Object.values(TYPES).every(type => writable.some(({recordType}) => recordType === type)) ? 'granted' : 'denied'
}

const remove: HealthSync['remove'] = async (kind, id) => {
  try {
    await deleteRecordsByUuids(TYPES[kind], [], [id])
  } catch (error) {
    if (!UNKNOWN_ID_ERROR.test(String(error))) throw error
  }
}

export const healthConnect: HealthSync = {
  checkAccess,
  remove,

  requestAccess: async () => {
    if ((await checkAccess()) === 'denied') {
      await requestPermission(Object.values(TYPES).map(recordType => ({accessType: 'write', recordType})))
    }

    return checkAccess()
  },

  writeNight: async night => {
    const stages = toStageSegments(night).map(({stage, from, to}) => ({
      startTime: toIso(from),
      endTime: toIso(to),
      stage: STAGE_TYPES[stage]
    }))

    await insertRecords([
      {recordType: TYPES.night, startTime: night.startAt, endTime: night.endAt, stages, metadata: buildMetadata(night)}
    ])
  },

  writeReading: async reading => {
    const startTime = toIso(Date.parse(reading.takenAt) - reading.durationSec * SECOND_MS)
    const samples = [{time: startTime, beatsPerMinute: reading.bpm}]

    await insertRecords([
      {recordType: TYPES.reading, startTime, endTime: reading.takenAt, samples, metadata: buildMetadata(reading)}
    ])
  }
}
