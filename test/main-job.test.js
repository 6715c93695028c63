import { screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { design, layer } from './designs';
import { failWrites, install, launch, pathsOf, press, type } from './phone';

const stepText = () => screen.getByTestId('step-text');

test('design a star, save it, reopen it and follow its guide to the painted sign', async () => {
  await install();
  await launch();
  await press('New', '8', 'Add layer', 'Ring', 'Add layer', 'Rosette', 'Palette', 'Custom');
  await type('Hex colour', ' 1f4c8f');
  await press('Close', 'Save');
  const drawn = pathsOf('sign-canvas');
  expect(drawn).toHaveLength(7);

  await launch();
  await press('8-point star');
  expect(pathsOf('sign-canvas')).toEqual(drawn);
  await press('Paint it');
  await type('Board diameter', '24 in');
  await press('Start');
  expect(useKeepAwake).toHaveBeenCalled();
  const seen = [];
  while (screen.queryByRole('button', { name: 'Next' })) {
    seen.push(screen.queryByTestId('step-proposition')?.props.accessibilityLabel);
    if (seen.length === 7) expect(stepText()).toHaveTextContent(/chord of 9 3\/16 in/);
    await press('Next');
  }
  expect(seen.slice(0, 4)).toEqual(['Elements Post. 3', 'Elements Post. 2', 'Elements I.10', 'Elements I.11']);
  expect(stepText()).toHaveTextContent(/Your sign is finished/);
  expect(pathsOf('painted-sign')).toEqual(drawn);
});

describe('the painter’s place', () => {
  beforeEach(async () => {
    await install(design(6, [layer('star')]));
    await launch('design/test/steps');
    await type('Board diameter', '60');
    await press('Start', 'Next', 'Next');
  });

  test('survives a restart and a change of colour', async () => {
    await launch('design/test');
    await press('Palette', 'Oak Leaf', 'Close', 'Paint it', 'Save and paint', 'Continue at step 3');
    expect(stepText()).toHaveTextContent(/chord of 30\.0 cm/);
  });

  test('starts again, and says so, when the shapes have changed', async () => {
    await launch('design/test');
    await press('Symmetry', '5', 'Close', 'Save');
    await launch('design/test/steps');
    expect(screen.getByText(/shapes have changed/)).toBeOnTheScreen();
    expect(screen.getByText(/^Step 1 of/)).toBeOnTheScreen();
  });

  test('moves on when it cannot be written, and says so', async () => {
    const mend = failWrites();
    await press('Next');
    mend();
    expect(screen.getByText(/^Step 4 of/)).toBeOnTheScreen();
    expect(screen.getByText(/Could not save your place/)).toBeOnTheScreen();
  });
});
