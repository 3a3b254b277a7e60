import {runSubcommand} from './cli/runSubcommand'
import {replayNights} from './night/replayNights'
import {replayPulses} from './pulse/replayPulses'
import {replaySnores} from './snore/replaySnores'

runSubcommand(
  {night: replayNights, pulse: replayPulses, snore: replaySnores},
  `Usage: npm run -s replay -- night FILE...
       npm run -s replay -- pulse [--skip-finger-check] FILE...
       npm run -s replay -- snore FILE...`
)
