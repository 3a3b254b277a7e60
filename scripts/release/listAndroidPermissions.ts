import {existsSync, readFileSync} from 'node:fs'
import {join} from 'node:path'

import {difference} from 'd3-array'
import type {AndroidConfig} from 'expo/config-plugins'

import {runCommand} from './runCommand'

const PERMISSION_ELEMENT = /<uses-permission[^>]*android:name="([^"]+)"/g

interface GradleProject {
  sourceDir: string
}

const runAutolinking = <Result>(command: string): Result =>
  JSON.parse(runCommand(`npx expo-modules-autolinking ${command} --platform android --json`))

const listLibraryProjects = (): GradleProject[] => {
  const {modules} = runAutolinking<{modules: {projects: GradleProject[]}[]}>('resolve')
  const {dependencies} = runAutolinking<{dependencies: Record<string, {platforms: {android: GradleProject}}>}>(
    'react-native-config'
  )

  return [
    ...modules.flatMap(({projects}) => projects),
    ...Object.values(dependencies).map(({platforms}) => platforms.android)
  ]
}

const listLibraryPermissions = (): string[] =>
  listLibraryProjects()
    .map(({sourceDir}) => join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter(path => existsSync(path))
    .flatMap(path => Array.from(readFileSync(path, 'utf8').matchAll(PERMISSION_ELEMENT), ([, name]) => name))

/** Merges the permissions of the app and of its autolinked libraries, as Gradle does. Maven dependencies are not read. */
export const listAndroidPermissions = ({manifest}: AndroidConfig.Manifest.AndroidManifest): Set<string> => {
  const attributes = (manifest['uses-permission'] ?? []).map(element => element.$)
  const declared = attributes.map(attribute => attribute['android:name'])
  const blocked = attributes
    .filter(attribute => attribute['tools:node'] === 'remove')
    .map(attribute => attribute['android:name'])

  return difference([...declared, ...listLibraryPermissions()], blocked)
}
