import {mean, variance} from 'd3-array'

import {Tag, TAGS} from '@data/models/Diary'

import {DaySleep} from './summariseDays'

export const TAG_WINDOW_DAYS = 90
export const MIN_NIGHTS_PER_GROUP = 5

const MIN_SIGNIFICANT_POINTS = 3
const STANDARD_ERRORS = 2

interface GroupSummary {
  count: number
  qualityPct: number
}

export interface TagComparison {
  tag: Tag
  tagged: GroupSummary
  untagged: GroupSummary
  /** `notSignificant` means a difference below `MIN_SIGNIFICANT_POINTS` or the margin of error. */
  result: 'tooFew' | 'notSignificant' | 'significant'
}

const summariseGroup = (scores: number[]): GroupSummary => ({
  count: scores.length,
  qualityPct: Math.round(mean(scores) ?? 0)
})

const getSquaredStandardError = (scores: number[]): number => (variance(scores) ?? 0) / scores.length

export const compareTags = (sleeps: DaySleep[]): TagComparison[] =>
  TAGS.map(tag => {
    const [withTag, withoutTag] = [true, false].map(isTagged =>
      sleeps.filter(({longest}) => longest.tags.includes(tag) === isTagged).map(({qualityPct}) => qualityPct)
    )

    const tagged = summariseGroup(withTag)
    const untagged = summariseGroup(withoutTag)

    if (Math.min(tagged.count, untagged.count) < MIN_NIGHTS_PER_GROUP) return {tag, tagged, untagged, result: 'tooFew'}

    const marginOfError =
      STANDARD_ERRORS * Math.sqrt(getSquaredStandardError(withTag) + getSquaredStandardError(withoutTag))

    const isSignificant =
      Math.abs(tagged.qualityPct - untagged.qualityPct) >= Math.max(MIN_SIGNIFICANT_POINTS, marginOfError)

    return {tag, tagged, untagged, result: isSignificant ? 'significant' : 'notSignificant'}
  })
