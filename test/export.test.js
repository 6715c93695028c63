import { fireEvent, screen } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import { Dimensions } from 'react-native';
import { design, layer } from './designs';
import { device, mediaLibrary } from './device';
import { install, launch, press, settle, stored } from './phone';

const SAVED = design(8, [layer('star'), layer('disc', { rOuter: 0.1 })], { name: `Mom & Dad's <"Star">/2` });

async function openExport(scale = 3) {
  await install(SAVED);
  const phone = { width: 1080 / scale, height: 2400 / scale, scale, fontScale: 1 };
  Dimensions.set({ window: phone, screen: phone });
  await launch('design/test');
  await press('Export');
}

test.each([2, 2.75, 3])('at density %d every picture has exactly its pixels, unstretched', async (density) => {
  await openExport(density);
  for (const size of ['1024', '2048', '4096']) await press(size, 'PNG');
  await press('Wallpaper');
  const sizes = [
    [1024, 1024],
    [2048, 2048],
    [4096, 4096],
    [1080, 2400],
  ];
  expect(device.photos.map(({ content }) => content)).toEqual(sizes.map((size) => ({ size, drawnAt: size })));
  expect(screen.getByText(/Set it from Photos/)).toBeOnTheScreen();
  expect(mediaLibrary.requestPermissionsAsync).toHaveBeenLastCalledWith(true, []);
});

test('Share and SVG open the share sheet with safe file names, after showing progress', async () => {
  await openExport();
  fireEvent.press(screen.getByRole('button', { name: 'Share' }));
  expect(screen.getByText('Making the picture…')).toBeOnTheScreen();
  await settle();
  await press('SVG');
  expect(device.shared).toMatchObject([
    { name: 'Mom-Dads-Star-2.png', mimeType: 'image/png' },
    { name: 'Mom-Dads-Star-2.svg', mimeType: 'image/svg+xml' },
  ]);
  expect(device.shared[1].content.match(/<g /g)).toHaveLength(2);
});

test.each(['PNG', 'SVG', 'Wallpaper', 'Share'])(
  '%s on a full disk says so, keeps the design, and works afterwards',
  async (kind) => {
    await openExport();
    device.diskFull = true;
    await press(kind);
    expect(screen.getByText('Could not save the image')).toBeOnTheScreen();
    expect(await stored('design:test')).toEqual(SAVED);
    device.diskFull = false;
    await press(kind);
    expect([...device.photos, ...device.shared]).toHaveLength(1);
  },
);

test.each([
  [true, /Try again/],
  [false, /turned off/],
])('denied photo access (may ask again: %s) explains and links to settings', async (canAskAgain, words) => {
  await openExport();
  device.photoAccess = { granted: false, canAskAgain };
  await press('Wallpaper');
  expect(screen.getByText(words)).toBeOnTheScreen();
  openSettings.mockClear();
  await press('Open settings');
  expect([openSettings.mock.calls.length, device.photos]).toEqual([1, []]);
});
