/** The error with which React Native and Expo modules reject. */
export function createNativeError(code) {
  return Object.assign(new Error(`The native module rejected with ${code}`), { code });
}
