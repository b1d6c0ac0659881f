import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export const haptics = {
  playLightImpact() {
    // Feedback is optional: a failure must not fail the action that triggered it.
    impactAsync(ImpactFeedbackStyle.Light).catch(() => {});
  },
};
