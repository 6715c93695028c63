import { screen } from '@testing-library/react-native';
import { install, launch, press } from './phone';

beforeEach(() => install());

test('a link to no screen says so and leads home, also after a relaunch', async () => {
  await launch();
  await launch('no/such/place');
  expect(screen.getByText('Nothing here')).toBeOnTheScreen();
  await press('Go to My Designs');
  expect(screen.getByRole('tab', { name: 'Designs' })).toBeSelected();
});

test.each([
  ['gallery/compass-star', 'Open as copy'],
  ['gallery/unknown', 'No such design'],
  ['lore/the-daisy-wheel', 'The daisy wheel'],
  ['remedies/167', 'The book as a charm'],
  ['remedies/168', 'No such remedy'],
  ['design/gone', 'Design not found'],
  ['design/new?symmetry=7', 'Unsupported symmetry'],
  ['about', 'Licences'],
])('%s opens from a cold start, and Back leads home', async (path, words) => {
  await launch(path);
  expect(screen.getByText(words)).toBeOnTheScreen();
  await press('Back');
  expect(screen.getByText('No designs yet')).toBeOnTheScreen();
});
