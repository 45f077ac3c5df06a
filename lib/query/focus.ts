import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** Reports to `focusManager` whether the app is on screen. Returns a function that stops. */
export function watchAppFocus(): () => void {
  // iOS is `inactive` behind a permission prompt or Control Center, where the app keeps running.
  const subscription = AppState.addEventListener('change', (appState) =>
    focusManager.setFocused(appState !== 'background'),
  );
  return () => subscription.remove();
}
