import * as Haptics from 'expo-haptics';

/** A device without a haptic engine rejects the call, which needs no handling. */
const ignoreRejection = () => undefined;

export function playSelectionHaptic(): void {
  Haptics.selectionAsync().catch(ignoreRejection);
}

export function playImpactHaptic(): void {
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium).catch(ignoreRejection);
}
