import { AppState } from 'react-native';

/** Calls `keep` whenever the app might not come back. Returns a way to stop. */
export function onLeavingApp(keep: () => void): () => void {
  // On iOS the app switcher, from which the app is force-quit, only makes it inactive.
  const subscription = AppState.addEventListener('change', (state) => state !== 'active' && keep());
  return () => subscription.remove();
}
