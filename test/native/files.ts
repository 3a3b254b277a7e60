import {createExpoModule} from './createExpoModule'

// jest-expo supplies an in-memory file system.

export const Sharing = createExpoModule('ExpoSharing', {shareAsync: jest.fn(async () => undefined)})

export const DocumentPicker = createExpoModule('ExpoDocumentPicker', {
  getDocumentAsync: jest.fn(async () => ({canceled: true, assets: null}))
})
