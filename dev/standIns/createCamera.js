/**
 * Returns a stand-in for the camera permission. The user grants a request unless the fault
 * cameraDenied is enabled; disabling it afterwards is a grant in the system settings.
 *
 * @param {'undetermined' | 'granted' | 'denied'} options.permission State at first launch.
 * @param {boolean} options.canAskAgainAfterDenial True on Android after one denial; false on iOS.
 */
export function createCamera({
  faults,
  permission = 'undetermined',
  canAskAgainAfterDenial = false,
}) {
  let hasRequested = permission !== 'undetermined';
  if (permission === 'denied') {
    faults.enable('cameraDenied');
  }

  const camera = {
    openSettingsCount: 0,

    async getPermission() {
      if (!hasRequested) {
        return { isGranted: false, canAskAgain: true };
      }
      const isGranted = !faults.isEnabled('cameraDenied');
      return { isGranted, canAskAgain: isGranted || canAskAgainAfterDenial };
    },

    async requestPermission() {
      hasRequested = true;
      return camera.getPermission();
    },

    async openSettings() {
      camera.openSettingsCount += 1;
    },
  };
  return camera;
}
