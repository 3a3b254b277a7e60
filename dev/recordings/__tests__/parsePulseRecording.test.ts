import {parsePulseRecording} from '../parsePulseRecording'

test('parses one frame per row, by column name', () => {
  expect(parsePulseRecording('b,g,r,t_ms\n10,30,200.5,0\n11,31,201,33\n')).toEqual([
    {timeMs: 0, red: 200.5, green: 30, blue: 10},
    {timeMs: 33, red: 201, green: 31, blue: 11}
  ])
})

test.each([
  ['', 'The table has no data rows'],
  ['0,200,,10', 'Line 2: g is empty'],
  ['0,bright,30,10', 'Line 2: r is "bright"'],
  ['0,200,30,1023', 'Line 2: b is 1023, but must be in the range 0 to 255'],
  ['33,200,30,10\n0,200,30,10', 'Line 3: t_ms decreases from "33" to "0"'],
  ['997,200,30,10\n"1,030",200,30,10', 'remove any thousands separators']
])('rejects the rows %j', (rows, expectedMessage) => {
  expect(() => parsePulseRecording(`t_ms,r,g,b\n${rows}`)).toThrow(expectedMessage)
})
