import { expect, expectAccessible, PASSWORD, shown, test, uniqueWord, WIDE } from '../support';

async function signIn(page, { email, password }) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

test('acceptance 1: a newcomer signs up, onboards with one field and gets follow suggestions', async ({
  page,
  world,
}) => {
  const field = `Glazing ${uniqueWord()}`;
  const peer = await world.member({ fields: [field] });
  await page.goto('/');
  await page.getByRole('button', { name: 'Sign up' }).click();
  await expect(page.getByRole('heading', { name: 'Sign up' })).toBeVisible();
  await page.getByRole('textbox', { name: 'Email' }).fill(`${uniqueWord()}@example.test`);
  await page.getByRole('textbox', { name: 'Password' }).fill('short');
  await page.getByRole('button', { name: 'Create account' }).click();
  await expect(shown(page, 'Use at least 8 characters.')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('textbox', { name: 'Password' }).fill(PASSWORD);
  await page.getByRole('button', { name: 'Create account' }).click();

  await page.getByRole('textbox', { name: 'Display name' }).fill('Noor Haddad');
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Finish' }).click();
  await expect(shown(page, 'Add at least one professional field.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Professional fields' }).fill(field);
  await page.getByRole('button', { name: 'Finish' }).click();

  await expect(page).toHaveURL('/feed');
  await expect(shown(page, 'No posts yet')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: `Follow ${peer.displayName}` }).click();
  await expect(page.getByRole('button', { name: `Following ${peer.displayName}` })).toBeVisible();
});

test('a link survives signing in and a reload, and Back leads to the Feed', async ({ page, world }) => {
  const member = await world.member();
  await page.goto('/settings');
  await expect(page).toHaveURL(/sign-in/);
  await page.reload();
  await signIn(page, { ...member, password: 'not the password' });
  await expect(page.getByRole('alert')).toBeVisible();
  await signIn(page, member);
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await page.reload();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page).toHaveURL('/feed');

  await page.getByRole('button', { name: /^Notifications/ }).click();
  await expect(page).toHaveURL('/notifications');
  await page.goBack();
  await expect(page).toHaveURL('/feed');
});

test('the theme is kept, and signing out ends the session', async ({ world, openAs }) => {
  const page = await openAs(await world.member(), '/settings', WIDE);
  await page.getByRole('tab', { name: 'Dark' }).click();
  await page.reload();
  await expect(page.getByRole('tab', { name: 'Dark' })).toHaveAttribute('aria-selected', 'true');
  await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(8, 13, 24)');
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  expect((await page.request.post('/api/v1/auth/refresh', { data: {} })).status()).toBe(401);
});
