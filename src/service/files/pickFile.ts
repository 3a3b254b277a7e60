import {getDocumentAsync} from 'expo-document-picker'

import {PickedFile} from './Files'

export const pickFile = async (mimeTypes: string[]): Promise<PickedFile | null> => {
  const {assets} = await getDocumentAsync({type: mimeTypes, copyToCacheDirectory: true, base64: false})

  return assets && {uri: assets[0].uri, name: assets[0].name, size: assets[0].size ?? null}
}
