import {runSubcommand} from './cli/runSubcommand'

runSubcommand({}, 'Usage: npm run evaluate -- night|pulse DIR')
