import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { gallery } from '@/src/core/content/gallery';
import { device } from './device';
import { install, launch, press, settle, stored } from './phone';

const mockNative = { present: true, published: [] };
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireOptionalNativeModule: () =>
    mockNative.present
      ? { widgetsDirectory: 'file:///group', publish: (json) => mockNative.published.push(JSON.parse(json)) }
      : null,
}));
jest.mock('@expo/ui/swift-ui', () => ({}));
jest.mock('@expo/ui/swift-ui/modifiers', () => ({}));
jest.mock('expo-widgets', () => ({
  createWidget: () => ({ updateTimeline: (entries) => mockNative.published.push(entries) }),
}));

/** What the widget shows on a day of 2027, from the last thing that the app published. */
function shownOn(day) {
  const last = mockNative.published.at(-1);
  if (Platform.OS === 'android') return { ...last.stars[day % last.stars.length], showTitle: last.showTitle };
  return last.findLast(({ date }) => date <= new Date(2027, 0, day, 0, 0, 1)).props;
}

async function launchAndWait(path) {
  await launch(path);
  for (let picture = 0; picture < 20; picture++) await settle(200);
}

beforeEach(async () => {
  await install();
  jest.setSystemTime(new Date(2027, 0, 6, 22));
  Object.assign(mockNative, { present: true, published: [] });
});

test('one launch gives the widget its star for every day of the year, and the link opens it', async () => {
  await launchAndWait('settings');
  expect(device.files.size).toBe(16);
  for (let day = 6; day <= 365; day++) {
    const { title, image, showTitle } = shownOn(day);
    expect([title, device.files.has(image), showTitle]).toEqual([gallery()[day % 16].title, true, true]);
  }
  expect((await stored('settings')).lastWidgetDate).toBe('2027-01-06');

  await press('Star alone');
  await settle(2000);
  expect(shownOn(6).showTitle).toBe(false);
  await launch(shownOn(6).link.replace('barnstar://', ''));
  expect(screen.getByText(gallery()[6].caption)).toBeOnTheScreen();
});

test('the app starts where the native module is absent', async () => {
  mockNative.present = false;
  await launchAndWait();
  expect(screen.getByText('No designs yet')).toBeOnTheScreen();
  expect([mockNative.published, device.files.size]).toEqual([[], 0]);
});
