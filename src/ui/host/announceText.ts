import { AccessibilityInfo } from 'react-native';

/** Queued, because on iOS each announcement would cut off the previous one. */
export function announceText(text: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
}
