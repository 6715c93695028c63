import { screen } from '@testing-library/react-native';
import { launch, press } from './phone';

beforeEach(() => jest.useFakeTimers());

test('a link to no screen says so and leads home, also after a relaunch', async () => {
  await launch();
  await launch('no/such/place');
  expect(screen.getByText('Nothing here')).toBeOnTheScreen();
  await press('Go to My Designs');
  expect(screen.getByRole('tab', { name: 'Designs' })).toBeSelected();
});
