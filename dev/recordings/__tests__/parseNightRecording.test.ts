import {parseNightRecording} from '../parseNightRecording'

test('reads activity and labels, with empty cells and skipped epochs as gaps', () => {
  expect(parseNightRecording('epoch,activity,stage\n7,1.5,Awake\n8,,\n10,0,REM\n')).toEqual({
    activity: [1.5, null, null, 0],
    labels: ['awake', null, null, 'rem'],
    rowEpochs: [0, 1, 3]
  })
})

test('needs no stage column', () => {
  expect(parseNightRecording('epoch,activity\n0,2\n').labels).toEqual([null])
})

test.each([
  ['', 'no rows'],
  ['0,-1', 'Line 2: activity is "-1"'],
  ['0,1e999', 'Line 2: activity is "1e999"'],
  ['0,1\n0,1', 'Line 3: epoch is "0", after 0'],
  ['5,1\n4,1', 'Line 3: epoch is "4", after 5'],
  ['0.5,1', 'whole number'],
  [',1', 'whole number'],
  ['0,1\n99999999,1', 'over 14 days'],
  ['0,1,N2', 'Line 2: stage is "N2"']
])('refuses %j and says why', (rows, message) => {
  expect(() => parseNightRecording(`epoch,activity,stage\n${rows}`)).toThrow(message)
})
