/** Returns a stand-in for haptic feedback that counts the impacts. */
export function createHaptics() {
  const haptics = {
    impactCount: 0,
    playLightImpact() {
      haptics.impactCount += 1;
    },
  };
  return haptics;
}
