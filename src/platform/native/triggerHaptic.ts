import { HapticFeedbackTypes, trigger } from 'react-native-haptic-feedback';
import type { HapticEffect } from '../device';

const FEEDBACK_TYPES: Record<HapticEffect, HapticFeedbackTypes> = {
  light: HapticFeedbackTypes.impactLight,
  strong: HapticFeedbackTypes.impactHeavy,
};

export function triggerHaptic(effect: HapticEffect): void {
  trigger(FEEDBACK_TYPES[effect]);
}
