import {messageOf} from '@utility/messageOf'

/** Prints one JSON line per file, in order. A bad file gets an `error` line and does not stop the others. */
export const printLinePerFile = (files: string[], replay: (file: string) => object): void => {
  for (const file of files) {
    try {
      console.log(JSON.stringify({file, ...replay(file)}))
    } catch (error) {
      console.log(JSON.stringify({file, error: messageOf(error)}))
      console.error(`${file}: ${messageOf(error)}`)
      process.exitCode = 1
    }
  }
}
