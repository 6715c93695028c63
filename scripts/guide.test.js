import { execFileSync } from 'node:child_process';
import { design, layer } from '@/test/designs';

test('the guide script answers each line, through the app’s own parser and schema', () => {
  const star = design(6, [layer('star')]);
  const jobs = [
    { design: star, diameter: '23 1/2', unit: 'in' },
    { design: star, diameter: 2, unit: 'cm' },
    { design: { ...star, symmetry: 7 }, diameter: 60, unit: 'cm' },
  ];
  const input = `${jobs.map((job) => JSON.stringify(job)).join('\n')}\n{\n`;
  const [guide, ...errors] = execFileSync('npm', ['run', '-s', 'guide', '--', '--json'], { input, encoding: 'utf8' })
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(guide.steps[0]).toMatchObject({ action: 'circle', radiusLength: 11.75, propositionRef: 'Elements Post. 3' });
  expect(errors.map(({ error }) => error)).toEqual([
    'Enter a diameter between 10 and 300 cm',
    'Unsupported symmetry',
    'The job is not JSON',
  ]);
});
