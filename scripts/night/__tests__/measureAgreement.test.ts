import {measureAgreement} from '../measureAgreement'

test('measures only the epochs that have both a stage and a label', () => {
  const stages = ['awake', 'light', 'light', 'deep', null, 'rem']
  const labels = ['awake', 'awake', 'light', 'light', 'deep', null]

  expect(measureAgreement([{stages, labels}])).toEqual({stageKappa: 0.2, wakeKappa: 0.5, sleepErrorMin: 0.5})
})
