import * as t from 'io-ts'

import {isTimeZone} from '@utility/wallClock'

export const createDecoder = <Value>(name: string, predicate: (input: unknown) => boolean): t.Type<Value> => {
  const is = (input: unknown): input is Value => predicate(input)

  return new t.Type(
    name,
    is,
    (input, context) => (is(input) ? t.success(input) : t.failure(input, context)),
    t.identity
  )
}

export const createEnumDecoder = <Value>(values: readonly Value[]): t.Type<Value> =>
  createDecoder('choice', input => values.includes(input as Value))

export const createNullableDecoder = <Value>(decoder: t.Type<Value>): t.Type<Value | null> =>
  createDecoder(decoder.name, input => input === null || decoder.is(input))

export const createArrayDecoder = <Item>(item: t.Type<Item>, maxLength: number): t.Type<Item[]> =>
  createDecoder('list', input => Array.isArray(input) && input.length <= maxLength && input.every(item.is))

export const createRangeDecoder = (min: number, max: number): t.Type<number> =>
  createDecoder('number', input => typeof input === 'number' && input >= min && input <= max)

export const createPatternDecoder = (pattern: RegExp): t.Type<string> =>
  createDecoder('text', input => typeof input === 'string' && pattern.test(input))

/** Accepts only the canonical ISO 8601 form, so that instants sort lexicographically. */
export const instantDecoder = createDecoder<string>(
  'instant',
  input => typeof input === 'string' && /^\d/.test(input) && new Date(input).toJSON() === input
)

export const timeOfDayDecoder = createPatternDecoder(/^([01]\d|2[0-3]):[0-5]\d$/)
export const soundIdDecoder = createPatternDecoder(/^\w{1,40}$/)
export const idDecoder = createPatternDecoder(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/)
export const dateDecoder = createDecoder<string>(
  'date',
  input => typeof input === 'string' && instantDecoder.is(`${input}T00:00:00.000Z`)
)
export const timeZoneDecoder = createDecoder<string>('zone', input => typeof input === 'string' && isTimeZone(input))
