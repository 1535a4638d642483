import * as Haptics from 'expo-haptics';

// A phone without a motor rejects these calls, and the screen already shows what happened.
const ignore = (): void => undefined;

export function feelTap(): void {
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(ignore);
}

export function feelRefusal(): void {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning).catch(ignore);
}
