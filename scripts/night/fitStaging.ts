import {writeFileSync} from 'node:fs'
import {join, resolve} from 'node:path'

import {format, resolveConfig} from 'prettier'

import {messageOf} from '@utility/messageOf'

import {fitModel} from './fitModel'
import {readNights} from './readNights'

const TARGET = 'src/analysis/staging/fittedModel.ts'

const fitStaging = async (args: string[]): Promise<void> => {
  if (args.length !== 1) throw new Error('Usage: npm run fit -- DIR')

  const nights = readNights(resolve(process.env.INIT_CWD ?? '.', args[0]))
  const filepath = join(__dirname, '../..', TARGET)

  const source = `// Written by \`npm run fit\` from ${nights.length} nights. Do not edit.
// Data: wrist movement with sleep-lab stages by Walch, Huang, Forger and Goldstein, Sleep 42(12), 2019.
// PhysioNet, doi:10.13026/hmhs-py35, under ODC-By 1.0, by way of trantonnq/ClassifySleepStages.
import {StagingModel} from './StagingModel'

export const FITTED_MODEL: StagingModel = ${JSON.stringify(fitModel(nights), null, 2)}`

  writeFileSync(filepath, await format(source, {...(await resolveConfig(filepath)), filepath}))
  console.log(`Fitted ${nights.length} nights into ${TARGET}`)
}

fitStaging(process.argv.slice(2)).catch((error: unknown) => {
  console.error(messageOf(error))
  process.exitCode = 1
})
