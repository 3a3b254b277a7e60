import {parseTable} from '../parseTable'

const read = text => parseTable(text, ['a', 'b']).map(row => [row.number('a'), row.number('b')])

test.each([
  ['plain', 'a,b\n1,2.5\n3,\n'],
  ['with a byte-order mark and CRLF', '\ufeffa,b\r\n1,2.5\r\n3,\r\n'],
  ['with semicolons and decimal commas', 'a;b\n1;2,5\n3;\n'],
  ['under a title, with blank rows', 'My night\n\n A , B \n1,2.5\n,\n3,\n'],
  ['with its columns in another order', 'b,a\n2.5,1\n,3\n']
])('reads a table %s', (_, text) => {
  expect(read(text)).toEqual([
    [1, 2.5],
    [3, null]
  ])
})

test('names the line of a bad cell, and the columns that it misses', () => {
  expect(() => read('a,b\n1,2\n1,two\n')).toThrow('Line 3: b is "two"')
  expect(() => read('a,b\n1,2,5\n')).toThrow('Line 2 has more cells')
  expect(() => read('x,y\n1,2\n')).toThrow('columns a, b')
})
