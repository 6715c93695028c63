import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { device } from './device';
import { install, launch, press, stored } from './phone';

const adShows = () => screen.queryByTestId('ad-slot') !== null;

beforeEach(async () => {
  await install();
  await launch('settings');
});

test('a purchase removes the ad, after a relaunch too, and Restore finds it on a second install', async () => {
  expect(adShows()).toBe(true);
  await press(/^Remove ads/);
  await launch();
  expect(adShows()).toBe(false);
  await AsyncStorage.removeItem('purchase');
  await launch('settings');
  expect(adShows()).toBe(true);
  await press('Restore purchase');
  expect(adShows()).toBe(false);
});

test('a cancelled purchase changes nothing, and a failed one says so', async () => {
  await press('Cancel', /^Remove ads/);
  expect(screen.queryByRole('alert')).toBeNull();
  await press('Fail', /^Remove ads/);
  expect(screen.getByText('Store unavailable, try later')).toBeOnTheScreen();
  expect([adShows(), await stored('purchase')]).toEqual([true, undefined]);
});

test('an unreachable store never takes a purchase away, and one that answers no does', async () => {
  await press(/^Remove ads/, 'Fail');
  await launch();
  expect([adShows(), (await stored('purchase')).owned]).toEqual([false, true]);
  await AsyncStorage.removeItem('stand-in-store');
  await launch();
  expect(adShows()).toBe(true);
});

test('offline there is no ad space and no buying', async () => {
  device.online = false;
  await launch('settings');
  await press(/^Remove ads/);
  expect(screen.getByText('Store unavailable, try later')).toBeOnTheScreen();
  expect(adShows()).toBe(false);
});
