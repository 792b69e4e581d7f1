import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export function playTapHaptic(): void {
  // A device without a vibration motor rejects the call, and the tap must still work.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
