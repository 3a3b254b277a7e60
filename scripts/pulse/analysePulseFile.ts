import {readFileSync} from 'node:fs'

import {analysePulse, type PulseResult} from '@analysis/pulse/analysePulse'
import {parsePulseRecording} from '@dev/recordings/parsePulseRecording'

export const analysePulseFile = (file: string, skipFingerCheck: boolean): PulseResult =>
  analysePulse(parsePulseRecording(readFileSync(file, 'utf8')), {skipFingerCheck})
