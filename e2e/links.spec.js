import { control, expect, openWith, press, test } from './support/app';

test('a link to no screen says so and leads home', async ({ page }) => {
  await openWith(page, [], '/no/such/place');
  await expect(page.getByText('Nothing here')).toBeVisible();
  await press(page, 'Go to My Designs');
  await expect(control(page, 'Designs')).toHaveAttribute('aria-selected', 'true');
});
