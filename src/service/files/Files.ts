/** Size limit of a song and of a snapshot file. */
export const MAX_FILE_BYTES = 100_000_000

export interface PickedFile {
  uri: string
  name: string
  /** In bytes, or null if unknown. */
  size: number | null
}

export interface OutgoingFile {
  name: string
  mimeType: string
  /** Writes the content in chunks, which bounds memory use. */
  write: (append: (text: string) => void) => Promise<void>
}

export interface Files {
  /** Opens the system's picker. Resolves to null if the user cancels. */
  pick: (mimeTypes: string[]) => Promise<PickedFile | null>
  readText: (file: PickedFile) => Promise<string>
  /** Opens the system's share sheet. */
  share: (file: OutgoingFile) => Promise<void>
  /** Deletes the cached files that `pick` and `share` create. */
  clearCache: () => Promise<void>
}
