import {randomLcg} from 'd3-random'

import {createBiquad} from '@analysis/signal/createBiquad'
import {createBedroomSound} from '@dev/sleeper/createBedroomSound'
import {scaleToLevel} from '@dev/sleeper/scaleToLevel'
import {synthesizeSnore} from '@dev/sleeper/synthesizeSnore'

export const RATE = 8000

export const room = seconds => createBedroomSound({seed: 1, sampleRate: RATE})(seconds, false)

export const silence = seconds => new Int16Array(seconds * RATE)

export const join = (...parts) =>
  new Int16Array(Uint8Array.from(Buffer.concat(parts.map(part => Buffer.from(part.slice().buffer)))).buffer)

export const mixInto = (base, sound, atSec = 0) => {
  const target = base.subarray(Math.round(atSec * RATE))

  sound.forEach((sample, index) => (target[index] += sample))

  return base
}

export const withSnoresAt = (base, startsSec, seconds = 1.2) => {
  const snore = synthesizeSnore({seconds, pitchHz: 90, levelDb: 60}, RATE, randomLcg(1))

  return startsSec.reduce((mixed, atSec) => mixInto(mixed, snore, atSec), base)
}

/** A source takes a random generator and gives its wave as a function of seconds. */
export const render = (source, seconds, levelDb = 55, seed = 2) => {
  const wave = source(randomLcg(seed))

  return scaleToLevel(
    new Float32Array(seconds * RATE).map((_, index) => wave(index / RATE)),
    levelDb
  )
}

export const sine = (hz, time) => Math.sin(2 * Math.PI * hz * time)

const swell = (time, seconds) => (time < seconds ? sine(0.5 / seconds, time) : 0)

const noise = (kind, hz, envelope) => random => {
  const filter = createBiquad(kind, hz, RATE)

  return time => filter(random() - 0.5) * envelope(time)
}

export const speech = random => {
  const wall = createBiquad('lowpass', 400, RATE)
  let phrase = {end: 0, next: 0, pitchHz: 0, gain: 0}

  return time => {
    if (time >= phrase.next) {
      const end = time + 0.3 + 3.5 * random() ** 1.5

      phrase = {end, next: end + 0.2 + 2.5 * random() ** 2, pitchHz: 100 + 60 * random(), gain: 0.4 + random()}
    }

    const syllable = time < phrase.end ? 0.1 + Math.abs(sine(2.2, time + 0.1 * sine(0.7, time))) : 0

    return wall((((time * phrase.pitchHz) % 1) - 0.5) * syllable * phrase.gain)
  }
}

export const SOURCES = {
  'a steady fan': noise('lowpass', 400, time => 1 + 0.2 * sine(18, time)),
  'a fan that turns to and fro': noise('lowpass', 400, time => 1 + 0.3 * sine(1 / 6, time)),
  'a cycling fridge': () => time => (time % 70 < 40 ? sine(100, time) + 0.5 * sine(150, time) : 0),
  'a ticking clock': () => time => sine(2000, time) * Math.exp(-(time % 1) * 200),
  'a slow, deep clock': () => time => sine(300, time) * Math.exp(-(time % 2) * 40),
  'a low note struck at a breathing pace': () => time => sine(220, time) * Math.exp(-(time % 4) * 2),
  'plain breathing': noise('bandpass', 900, time => swell(time % 4, 1.5)),
  'passing cars': noise('lowpass', 250, time => swell(time % 8, 6)),
  thunder: noise('lowpass', 150, time => Math.exp(-(time % 23) / 3) * (1.1 + sine(0.37, time) * sine(0.61, time)))
}
