/**
 * Registers a mock where Expo looks up native modules, so that a library's own JavaScript runs on
 * top of it. Call it before the library is required.
 */
export function installNativeModule(name, nativeModule) {
  globalThis.expo.modules[name] = nativeModule;
  return nativeModule;
}
