import {HealthKit, healthState} from '@test/native/health'
import {NIGHT, READING, toIsoTime} from '@test/native/healthFixtures'

import {healthKit} from '../healthKit'

const SLEEP = 'HKCategoryTypeIdentifierSleepAnalysis'
const HEART_RATE = 'HKQuantityTypeIdentifierHeartRate'
const OPERATOR_EQUAL_TO = 4

const buildSleepSample = (value, from, to) => ({
  type: SLEEP,
  value,
  start: new Date(toIsoTime(from)),
  end: new Date(toIsoTime(to)),
  metadata: {LullwakeId: 'night-1', HKTimeZone: 'Europe/Berlin'}
})

describe('healthKit', () => {
  it('requests write access only', async () => {
    expect(await healthKit.requestAccess()).toBe('granted')
    expect(HealthKit.requestAuthorization.mock.calls).toEqual([[{toShare: [SLEEP, HEART_RATE]}]])
  })

  it('is denied if one type is declined', async () => {
    healthState.declinedTypes = [HEART_RATE]

    expect(await healthKit.requestAccess()).toBe('denied')
  })

  it('does not prompt on a device without HealthKit', async () => {
    healthState.isAvailable = false

    expect(await healthKit.requestAccess()).toBe('unavailable')
    expect(HealthKit.requestAuthorization).not.toHaveBeenCalled()
  })

  it('writes an in-bed sample and one sample per stage, omitting gaps', async () => {
    await healthKit.writeNight(NIGHT)

    expect(healthState.records).toEqual([
      buildSleepSample(0, '01:00', '01:50'),
      buildSleepSample(2, '01:00', '01:10'),
      buildSleepSample(3, '01:10', '01:20'),
      buildSleepSample(4, '01:30', '01:40'),
      buildSleepSample(5, '01:40', '01:50')
    ])
  })

  it('writes a reading as one sample in count/min', async () => {
    const takenAt = new Date(READING.takenAt)

    await healthKit.writeReading(READING)

    expect(healthState.records).toEqual([
      {
        type: HEART_RATE,
        unit: 'count/min',
        value: 58,
        start: takenAt,
        end: takenAt,
        metadata: {LullwakeId: 'reading-1'}
      }
    ])
  })

  it.each([
    ['writeNight', NIGHT, 5],
    ['writeReading', READING, 1]
  ])('replaces the samples when %s is repeated', async (method, record, sampleCount) => {
    await healthKit[method](record)
    await healthKit[method](record)

    expect(healthState.records).toHaveLength(sampleCount)
  })

  it.each([
    ['night', SLEEP],
    ['reading', HEART_RATE]
  ] as const)('deletes a %s by an equality filter on its id', async (kind, type) => {
    await healthKit.remove(kind, 'id-1')

    expect(HealthKit.deleteObjects.mock.calls).toEqual([
      [type, {metadata: {withMetadataKey: 'LullwakeId', operatorType: OPERATOR_EQUAL_TO, value: 'id-1'}}]
    ])
  })

  it('rejects an undefined id, which would match every sample', async () => {
    await expect(healthKit.remove('night', undefined)).rejects.toThrow('id is empty')
    expect(HealthKit.deleteObjects).not.toHaveBeenCalled()
  })

  it('writes a new record if the preceding delete fails with errorNoData', async () => {
    HealthKit.deleteObjects.mockRejectedValueOnce(new Error('Error Domain=com.apple.healthkit Code=11 "No data"'))
    await healthKit.writeReading(READING)

    expect(healthState.records).toHaveLength(1)
  })

  it('does not write if the preceding delete fails with another error', async () => {
    HealthKit.deleteObjects.mockRejectedValueOnce(new Error('Error Domain=com.apple.healthkit Code=6 "Inaccessible"'))

    await expect(healthKit.writeReading(READING)).rejects.toThrow('Code=6')
    expect(healthState.records).toEqual([])
  })
})
