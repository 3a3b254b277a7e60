/** The mocked Expo modules by native name. */
export const expoModules = new Map<string, unknown>()

/** Creates the event emitter that `requireNativeModule(name)` returns. */
export const createExpoModule = <Members>(name: string, members: Members) => {
  const nativeModule = Object.assign(new globalThis.expo.NativeModule(), {__expo_module_name__: name}, members)

  expoModules.set(name, nativeModule)

  return nativeModule
}
