/** `pick` returns `nextPick`, and `share` appends to `sharedFiles`. */
export const createFakeFiles = () => {
  const files = {
    nextPick: null,
    sharedFiles: [],
    pick: async () => files.nextPick,
    readText: async ({text}) => text,
    clearCache: async () => {},
    share: async ({name, write}) => {
      const chunks = []

      await write(chunk => chunks.push(chunk))
      files.sharedFiles.push({name, text: chunks.join('')})
    }
  }

  return files
}
