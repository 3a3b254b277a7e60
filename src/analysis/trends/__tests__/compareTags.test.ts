import {compareTags} from '../compareTags'

const compareAlcohol = (taggedScores, untaggedScores) =>
  compareTags([
    ...taggedScores.map(qualityPct => ({qualityPct, longest: {tags: ['alcohol']}})),
    ...untaggedScores.map(qualityPct => ({qualityPct, longest: {tags: []}}))
  ]).find(({tag}) => tag === 'alcohol')

test('reports the count and mean quality of both groups', () => {
  expect(compareAlcohol([60, 70], [80, 82, 84])).toMatchObject({
    tagged: {count: 2, qualityPct: 65},
    untagged: {count: 3, qualityPct: 82}
  })
})

test.each([
  ['four tagged nights', [60, 61, 62, 63], 'tooFew'],
  ['a 2-point difference', [78, 78, 78, 78, 78], 'notSignificant'],
  ['a difference within the margin of error', [40, 95, 60, 90, 80], 'notSignificant'],
  ['a large, consistent difference', [68, 70, 72, 69, 71], 'significant']
])('classifies %s', (_, taggedScores, expected) => {
  expect(compareAlcohol(taggedScores, [80, 80, 80, 80, 80]).result).toBe(expected)
})
