import {HealthConnect, healthState} from '@test/native/health'
import {NIGHT, READING, toIsoTime} from '@test/native/healthFixtures'

import {healthConnect} from '../healthConnect'

const ACTIVELY_RECORDED = 1
const DEVICE_TYPE_PHONE = 2

const buildStage = (stage, from, to) => ({stage, startTime: toIsoTime(from), endTime: toIsoTime(to)})

const buildMetadata = (clientRecordId, updateTime) => ({
  clientRecordId,
  clientRecordVersion: Date.parse(toIsoTime(updateTime)),
  recordingMethod: ACTIVELY_RECORDED,
  device: {type: DEVICE_TYPE_PHONE}
})

const getInsertedRecords = () => HealthConnect.insertRecords.mock.calls.flatMap(([records]) => records)

describe('healthConnect', () => {
  it('requests write access only', async () => {
    expect(await healthConnect.requestAccess()).toBe('granted')
    expect(HealthConnect.requestPermission).toHaveBeenCalledWith([
      {accessType: 'write', recordType: 'SleepSession'},
      {accessType: 'write', recordType: 'HeartRate'}
    ])
  })

  it('is denied if one type is declined', async () => {
    healthState.declinedTypes = ['HeartRate']

    expect(await healthConnect.requestAccess()).toBe('denied')
  })

  it('does not prompt on a device without Health Connect', async () => {
    healthState.isAvailable = false

    expect(await healthConnect.requestAccess()).toBe('unavailable')
    expect(HealthConnect.requestPermission).not.toHaveBeenCalled()
  })

  it('writes a night as one session with its stages, omitting gaps', async () => {
    await healthConnect.writeNight(NIGHT)

    expect(getInsertedRecords()).toEqual([
      {
        recordType: 'SleepSession',
        startTime: toIsoTime('01:00'),
        endTime: toIsoTime('01:50'),
        stages: [
          buildStage(1, '01:00', '01:10'),
          buildStage(4, '01:10', '01:20'),
          buildStage(5, '01:30', '01:40'),
          buildStage(6, '01:40', '01:50')
        ],
        metadata: buildMetadata('night-1', '01:50')
      }
    ])
  })

  it('writes a reading as one sample within the measurement interval', async () => {
    await healthConnect.writeReading(READING)

    expect(getInsertedRecords()).toEqual([
      {
        recordType: 'HeartRate',
        startTime: '2027-01-12T07:04:40.000Z',
        endTime: toIsoTime('07:05'),
        samples: [{time: '2027-01-12T07:04:40.000Z', beatsPerMinute: 58}],
        metadata: buildMetadata('reading-1', '07:05')
      }
    ])
  })

  it('upserts a rewritten night with the same clientRecordId and a higher version', async () => {
    await healthConnect.writeNight(NIGHT)
    await healthConnect.writeNight({...NIGHT, updatedAt: toIsoTime('08:00')})

    expect(getInsertedRecords().map(({metadata}) => metadata)).toEqual([
      buildMetadata('night-1', '01:50'),
      buildMetadata('night-1', '08:00')
    ])
  })

  it.each([
    ['night', 'SleepSession'],
    ['reading', 'HeartRate']
  ] as const)('deletes a %s by its clientRecordId only', async (kind, recordType) => {
    await healthConnect.remove(kind, 'id-1')

    expect(HealthConnect.deleteRecordsByUuids.mock.calls).toEqual([[recordType, [], ['id-1']]])
  })

  it('treats deleting an unknown id as success', async () => {
    HealthConnect.deleteRecordsByUuids.mockRejectedValueOnce(new Error('Request contains invalid UID.'))

    await expect(healthConnect.remove('night', 'id-1')).resolves.toBeUndefined()
  })

  it('rethrows other delete errors, so that the task is retried', async () => {
    HealthConnect.deleteRecordsByUuids.mockRejectedValueOnce(new Error('Binding died'))

    await expect(healthConnect.remove('night', 'id-1')).rejects.toThrow('Binding died')
  })
})
