import axe from 'axe-core';
import { busyDesign } from '../test/designs';
import { expect, openWith, press, test } from './support/app';
import { sheetsGone } from './support/steps';

/** Every screen and sheet: the link to start at, then the controls to press for each look in turn. */
const TOURS = [
  ['/', [], ['New'], ['Close', 'More for Test star'], ['Rename']],
  [
    '/design/test',
    [],
    ['Add layer'],
    ['Close', 'Hearts'],
    ['Move down', 'Close', 'Palette'],
    ['Custom'],
    ['Close', 'Symmetry'],
    ['Close', 'History'],
    ['Close', 'Export', 'SVG'],
    ['Close', 'Back'],
    ['Discard'],
  ],
  ['/gallery', [], ['Compass Star']],
  ['/lore', [], ['The sign trade and its “meanings”']],
  ['/remedies', [], ['3. Stopping blood from a distance']],
  ['/settings', ['Restore purchase'], ['About']],
];

async function audit(page, where) {
  await page.waitForTimeout(500);
  await page.evaluate(axe.source);
  const faults = await page.evaluate(async () => {
    const { violations } = await window.axe.run({ resultTypes: ['violations'] });
    const grave = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
    const small = [
      ...document.querySelectorAll('[role=button], [role=radio], [role=tab], [role=slider], input'),
    ].filter((node) => {
      const { width, height } = node.getBoundingClientRect();
      return width > 0 && Math.min(width, height) < 43.5;
    });
    return [
      ...grave.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)}`),
      ...small.map((node) => `small target: ${node.ariaLabel}`),
    ];
  });
  expect.soft(faults, where).toEqual([]);
}

for (const [colorScheme, width, height] of [
  ['light', 360, 640],
  ['dark', 390, 844],
  ['light', 1280, 800],
]) {
  test.describe(`${colorScheme} at ${width}×${height}`, () => {
    test.use({ colorScheme, viewport: { width, height } });

    test('no screen or sheet has a serious axe finding or a small target', async ({ page }) => {
      test.slow();
      await page.goto('/');
      await audit(page, 'the empty state');
      for (const [path, ...looks] of TOURS) {
        await openWith(page, [busyDesign()], path);
        for (const names of looks) {
          for (const name of names) {
            await press(page, name);
            if (name === 'Close') await sheetsGone(page);
          }
          await audit(page, `${path} ${names}`);
        }
      }
      await page.goto('/design/test/paint');
      await page.getByLabel('Board diameter').fill('12');
      for (const name of ['cm', 'Start', 'Elements Post. 3', 'Close', 'All steps']) {
        await press(page, name);
        await audit(page, `the guide after ${name}`);
      }
    });
  });
}
