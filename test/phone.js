// Drives the whole app under Jest, as a phone. Tests that use it run on fake timers.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Provider } from 'jotai';
import { Linking } from 'react-native';
import { App } from '@/app/App';

export const settle = (ms = 1000) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Starts the app cold, at a link if one is given. Storage is kept, so a second call is a force-quit and relaunch. */
export async function launch(path) {
  if (screen.isDetached === undefined) screen.unmount();
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(path ? `barnstar://${path}` : null);
  render(
    <Provider>
      <App />
    </Provider>,
  );
  await settle();
  await settle();
}

/** Presses the topmost control with this label. A tab's role is "button" on iOS and "tab" on Android. */
export async function press(...names) {
  for (const name of names) {
    fireEvent.press(screen.getAllByRole(/^(button|tab|radio|link|switch)$/, { name }).at(-1));
    await settle();
  }
}

export async function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settle();
}
