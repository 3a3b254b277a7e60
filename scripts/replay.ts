import {runSubcommand} from './cli/runSubcommand'

runSubcommand(
  {},
  `Usage: npm run -s replay -- night FILE...
       npm run -s replay -- pulse [--skip-finger-check] FILE...
       npm run -s replay -- snore FILE...`
)
