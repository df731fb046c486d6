import type { Signals } from '@emt/client';
import { AppState } from 'react-native';

export function watchForeground(report: Signals['foreground']): void {
  report(AppState.currentState === 'active');
  AppState.addEventListener('change', (state) => report(state === 'active'));
}
