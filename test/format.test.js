// fixtures/format-1.json is what the first release stored. It never changes: every later release must open it.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { loadDesign } from '@/src/services/storage/designs';
import fixture from './fixtures/format-1.json';
import { install, launch, press } from './phone';

test('everything stored under format 1 opens whole', async () => {
  await install();
  await AsyncStorage.multiSet(Object.entries(fixture).map(([key, value]) => [key, JSON.stringify(value)]));
  for (const id of ['m5k2barn01', 'm5k2barn02'])
    expect((await loadDesign(id)).data).toEqual(fixture[`design:${id}`].data);

  await launch();
  expect(screen.queryByTestId('ad-slot')).toBeNull();
  await press('Grossmutter’s star 🌷');
  expect(screen.getAllByTestId('layer-row')).toHaveLength(6);
  await press('Paint it', 'Continue at step 7');
  expect(screen.getByText(/^Step 7 of/)).toBeOnTheScreen();

  await launch();
  await press('Open draft', 'Restore draft');
  expect(screen.getAllByTestId('layer-row')).toHaveLength(2);

  await launch('settings');
  for (const name of ['in', 'Star alone']) expect(screen.getByRole('radio', { name })).toBeChecked();
});
