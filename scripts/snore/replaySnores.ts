import {detectSnores} from './detectSnores'
import {readMonoWav} from './readMonoWav'
import {printLinePerFile} from '../cli/printLinePerFile'

export const replaySnores = (args: string[]): void =>
  printLinePerFile(args, file => {
    const {samples, sampleRate} = readMonoWav(file)

    return detectSnores(samples, sampleRate)
  })
