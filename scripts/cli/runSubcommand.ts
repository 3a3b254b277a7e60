import {messageOf} from '@utility/messageOf'

type Subcommand = (args: string[]) => void

/** Runs the subcommand that the first argument names. A failure is one line on stderr and exit code 1. */
export const runSubcommand = (subcommands: Record<string, Subcommand>, usage: string): void => {
  const [name, ...args] = process.argv.slice(2)

  try {
    if (!Object.hasOwn(subcommands, name) || args.length === 0) throw new Error(usage)

    // npm moves to the project's root, but paths are meant from where the command was typed.
    process.chdir(process.env.INIT_CWD ?? '.')
    subcommands[name](args)
  } catch (error) {
    console.error(messageOf(error))
    process.exitCode = 1
  }
}
