import { applicationRoutes } from '@rung/shared/applications';
import { groupRoutes } from '@rung/shared/groups';
import { postRoutes } from '@rung/shared/posts';
import { box, button, expect, shown, test, uniqueWord, WIDE } from '../support';

const holdsFocus = (locator) => locator.evaluate((element) => element.contains(document.activeElement));

async function tabTo(page, control, key = 'Tab') {
  await expect(control).toBeVisible();
  for (let presses = 0; presses < 60 && !(await holdsFocus(control)); presses++)
    await page.keyboard.press(key);
  await expect(control).toBeFocused();
}

async function use(page, control, key = 'Enter') {
  await tabTo(page, control);
  await page.keyboard.press(key);
}

test('a member signs in, searches and applies by keyboard alone', async ({ page, world }) => {
  const [admin, member] = await Promise.all([world.member(), world.member()]);
  const word = uniqueWord();
  const question = { text: 'Can you drive?', kind: 'yesNo' as const, choices: [], required: true };
  await world.vacancy(admin, { title: `Surveyor ${word}`, questions: [question] });
  const { keyboard } = page;

  await page.goto('/');
  await tabTo(page, box(page, 'Email'));
  await keyboard.type(`${member.email}\n${member.password}\n`);
  await expect(page.getByRole('main', { name: 'Feed · Rung' })).toBeFocused();

  await tabTo(page, page.getByRole('tab', { name: 'Feed' }));
  await keyboard.press('ArrowRight');
  await keyboard.press('Space');
  await expect(page.getByRole('main', { name: 'Jobs · Rung' })).toBeFocused();
  await tabTo(page, page.getByRole('searchbox'));
  await keyboard.type(word);

  const filters = button(page, /^Filters/);
  await use(page, filters);
  const sheet = page.getByRole('dialog');
  await tabTo(page, sheet.getByRole('button').last());
  await keyboard.press('Tab');
  expect(await holdsFocus(sheet)).toBe(true);
  await keyboard.press('Escape');
  await expect(filters).toBeFocused();
  expect(await filters.evaluate((chip) => getComputedStyle(chip, '::after').boxShadow)).toContain('inset');

  await expect(shown(page, /Suggested for you/i)).toHaveCount(0);
  const job = button(page, new RegExp(`^Surveyor ${word},`));
  await use(page, job);
  await expect(page.getByRole('main', { name: 'Job · Rung' })).toBeFocused();
  await tabTo(page, button(page, 'Back'), 'Shift+Tab');
  await keyboard.press('Enter');
  await expect(job).toBeFocused();
  await keyboard.press('Space');

  await use(page, button(page, 'Apply'));
  await tabTo(page, box(page, 'Cover note'));
  await keyboard.type('No mouse was used.');
  await tabTo(page, page.getByRole('radio', { name: 'Yes' }));
  await keyboard.press('ArrowRight');
  await keyboard.press('Space');
  await expect(page.getByRole('radio', { name: 'No', exact: true })).toBeChecked();
  await use(page, button(page, 'Submit application'));

  await expect(page).toHaveURL('/applications');
  await expect
    .poll(async () => (await member.call(applicationRoutes.mine)).items)
    .toMatchObject([{ coverNote: 'No mouse was used.', answers: [{ value: false }] }]);
});

test('the focus keeps its order down a long list, and outlives a sheet and a change of tab', async ({
  world,
  openAs,
}) => {
  const member = await world.member();
  const { id: groupId } = await member.call(groupRoutes.create, { body: { name: uniqueWord() } });
  const notes = Array.from({ length: 16 }, (_, place) => `Note ${place + 1}.`);
  for (const text of notes.toReversed()) await member.call(postRoutes.publish, { body: { text, groupId } });
  const page = await openAs(member, '/groups');

  await use(page, button(page, 'Create group'));
  await expect(box(page, 'Name')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(button(page, 'Create group')).toBeFocused();

  await use(page, button(page, /You own it/));
  for (const name of ['Members', 'Posts']) {
    await use(page, page.getByRole('tab', { name }), 'Space');
    await expect(page.getByRole('tab', { name, selected: true })).toBeFocused();
  }

  const reached = [];
  await tabTo(page, page.getByRole('link', { name: notes[0] }));
  for (let presses = 0; presses < notes.length * 6; presses++) {
    reached.push(await page.evaluate(() => document.activeElement.textContent));
    if (reached.at(-1) === notes.at(-1)) break;
    await page.keyboard.press('Tab');
    // The list draws its next rows once it has scrolled.
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  expect(reached.filter((text) => text.startsWith('Note'))).toEqual(notes);
  await page.keyboard.press('Enter');
  await expect(page).toHaveTitle('Post · Rung');
});

test('at a desk, the focus crosses from a job to its detail and back', async ({ world, openAs }) => {
  const [admin, member] = await Promise.all([world.member(), world.member()]);
  const word = uniqueWord();
  await world.vacancy(admin, { title: `Surveyor ${word}` });
  const page = await openAs(member, `/jobs?q=${word}`, WIDE);
  const job = button(page, new RegExp(`^Surveyor ${word},`));

  await use(page, job);
  await expect(page.getByRole('region', { name: 'Details' })).toBeFocused();
  await tabTo(page, button(page, 'Apply'));
  await page.keyboard.press('Escape');
  await expect(job).toBeFocused();
});

test('Ctrl+Z presses the Undo of a toast, except in a text box', async ({ world, openAs }) => {
  const field = uniqueWord();
  const member = await world.member({ fields: [field] });
  await world.vacancy(await world.member(), { title: field, fieldTags: [field] });
  const page = await openAs(member, '/jobs');
  const turnDown = button(page, `Not for me: ${field}`);

  await use(page, turnDown);
  await page.getByRole('searchbox').press('Control+z');
  await expect(button(page, 'Undo')).toBeVisible();
  await expect(turnDown).toHaveCount(0);

  await page.keyboard.press('Tab');
  await page.keyboard.press('Control+z');
  await expect(turnDown).toBeVisible();
});
