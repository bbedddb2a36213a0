import { useSyncExternalStore } from 'react';
import { AccessibilityInfo } from 'react-native';
import { createStore } from 'zustand/vanilla';

const reducedMotion = createStore<boolean>(() => false);

void AccessibilityInfo.isReduceMotionEnabled().then((isEnabled) =>
  reducedMotion.setState(isEnabled),
);
AccessibilityInfo.addEventListener('reduceMotionChanged', (isEnabled) =>
  reducedMotion.setState(isEnabled),
);

export function useReducedMotion(): boolean {
  return useSyncExternalStore(reducedMotion.subscribe, reducedMotion.getState);
}
