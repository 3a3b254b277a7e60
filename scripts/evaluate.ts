import {runSubcommand} from './cli/runSubcommand'
import {evaluateNights} from './night/evaluateNights'
import {evaluatePulses} from './pulse/evaluatePulses'

runSubcommand(
  {night: evaluateNights, pulse: evaluatePulses},
  `Usage: npm run evaluate -- night|pulse DIR
       npm run evaluate -- pulse --simulate COUNT`
)
