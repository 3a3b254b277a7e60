import {PickedFile} from '../files/Files'

/** Stores the user's alarm song. */
export interface MediaStore {
  /** Stores a copy of `file`, and resolves to its id. */
  put: (file: PickedFile) => Promise<string>
  /** Resolves to a URI that can be played, or null for an unknown id. */
  get: (id: string) => Promise<string | null>
  exists: (uri: string) => Promise<boolean>
  /** Does nothing for an unknown id. */
  remove: (id: string) => Promise<void>
}
