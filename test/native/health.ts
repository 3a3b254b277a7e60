import {createState} from './createState'

const SHARING_DENIED = 1
const SHARING_AUTHORIZED = 2
const SDK_UNAVAILABLE = 1
const SDK_AVAILABLE = 3

export const healthState = createState(() => ({
  isAvailable: true,
  writableTypes: [],
  /** The types that the user declines in the system prompt. */
  declinedTypes: [],
  records: []
}))

const grantTypes = types => {
  healthState.writableTypes = types.filter(type => !healthState.declinedTypes.includes(type))
}

const deleteRecords = isMatch => {
  healthState.records = healthState.records.filter(record => !isMatch(record))
}

export const HealthKit = {
  isHealthDataAvailable: () => healthState.isAvailable,
  authorizationStatusFor: type => (healthState.writableTypes.includes(type) ? SHARING_AUTHORIZED : SHARING_DENIED),
  requestAuthorization: jest.fn(async ({toShare}) => grantTypes(toShare)),
  saveCategorySample: async (type, value, start, end, metadata) =>
    healthState.records.push({type, value, start, end, metadata}),
  saveQuantitySample: async (type, unit, value, start, end, metadata) =>
    healthState.records.push({type, unit, value, start, end, metadata}),
  deleteObjects: jest.fn(async (type, {metadata: {withMetadataKey, value}}) =>
    deleteRecords(record => record.type === type && record.metadata[withMetadataKey] === value)
  )
}

export const HealthConnect = {
  getSdkStatus: async () => (healthState.isAvailable ? SDK_AVAILABLE : SDK_UNAVAILABLE),
  initialize: async () => true,
  getGrantedPermissions: async () => healthState.writableTypes.map(recordType => ({accessType: 'write', recordType})),
  requestPermission: jest.fn(async permissions => grantTypes(permissions.map(({recordType}) => recordType))),
  deleteRecordsByUuids: jest.fn(async () => true),
  insertRecords: jest.fn(async () => [])
}
