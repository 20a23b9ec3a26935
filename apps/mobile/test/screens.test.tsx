import { randomUUID } from 'node:crypto';
import { applicationRoutes } from '@rung/shared/applications';
import { appLinks } from '@rung/shared/links';
import { opportunityRoutes, plannerRoutes, saveRoutes } from '@rung/shared/opportunities';
import { postRoutes } from '@rung/shared/posts';
import { onlineManager } from '@tanstack/react-query';
import { screen, waitFor } from '@testing-library/react-native';
import { endSession } from '@/lib/api';
import { deviceStore } from '@/lib/storage';
import { launch, press, see, type } from './support/app';
import { followLink, moveApp } from './support/device';
import { intercept, sockets } from './support/network';
import { newMember, newVacancy, offerPdf } from './support/scene';

async function signInByForm({ credentials }) {
  await type('Email', credentials.email);
  await type('Password', credentials.password);
  await press('Sign in');
}

it('finds a job, applies with a CV, and tracks the application', async () => {
  const title = `Surveyor ${randomUUID().slice(-8)}`;
  await newVacancy(await newMember(), { title });
  const member = await newMember();
  await launch(null);
  await screen.findByLabelText('Password');
  await followLink('rung://jobs');
  await signInByForm(member);

  await type('Search jobs', title);
  await press(new RegExp(`^${title},`));
  await press('Apply');
  await type('Cover note', 'I have surveyed many bridges.');
  offerPdf('Zoë Reed CV.pdf');
  await press('Attach a file');
  await see('Zoë Reed CV.pdf');
  await press('Submit application');

  await press(new RegExp(`^${title}, .*Submitted`));
  await see('Withdraw');
  expect((await member.call(applicationRoutes.mine)).items).toMatchObject([
    { coverNote: 'I have surveyed many bridges.', cvName: 'Zoë Reed CV.pdf' },
  ]);
});

it('keeps a note and its CV through a restart and an expired session', async () => {
  const { id } = await newVacancy(await newMember());
  const member = await newMember();
  const note = 'Bridges. '.repeat(167);
  await launch(`/jobs/${id}/apply`, member);
  await type('Cover note', note);
  offerPdf('cv.pdf');
  await press('Attach a file');
  await see('cv.pdf');

  screen.unmount();
  await endSession();
  await launch(`/jobs/${id}/apply`);
  await signInByForm(member);
  expect(await screen.findByLabelText('Cover note')).toHaveDisplayValue(note);
  await see('cv.pdf');
  await press('Submit application');
  await waitFor(async () =>
    expect((await member.call(applicationRoutes.mine)).items).toMatchObject([{ cvName: 'cv.pdf' }]),
  );
});

it('shows every screen that was opened from its cache, after a cold start offline', async () => {
  const member = await newMember({ fields: ['Glassblowing'] });
  const admin = await newMember();
  const saved = await newVacancy(admin, { title: 'Lock Keeper' });
  const read = await newVacancy(admin, { orgId: saved.orgId, description: 'Tend the tall lamp.' });
  await member.call(saveRoutes.save, { params: { id: saved.id } });
  await member.call(postRoutes.publish, { body: { text: 'Written last week' } });
  const { id } = await member.call(opportunityRoutes.create, {
    body: { title: 'Head Baker', organization: 'Café Nord', status: 'submitted' },
  });
  await member.call(plannerRoutes.putTask, {
    params: { id, taskId: randomUUID() },
    body: { title: 'Bake a rye loaf' },
  });
  const pages = [
    [appLinks.feed, 'Written last week'],
    ['/profile', /Glassblowing/],
    [appLinks.applications, 'Head Baker'],
    [`${appLinks.applications}?tab=saved`, 'Lock Keeper'],
    [appLinks.opportunity(id), 'Bake a rye loaf'],
    [appLinks.job(read.id), 'Tend the tall lamp.'],
  ];
  async function visitAll() {
    await screen.findByRole('button', { name: 'Menu' });
    for (const [path, text] of pages) {
      await followLink(`rung:/${path}`);
      await see(text);
    }
  }
  await launch(null, member);
  await visitAll();
  await moveApp('background');
  expect(JSON.stringify(await deviceStore.get(`${member.id}/cache`))).toContain('Tend the tall lamp.');

  screen.unmount();
  intercept(() => Promise.reject(new TypeError('Network request failed')));
  sockets.blocked = true;
  onlineManager.setOnline(false);
  await launch(null);
  await moveApp('active');
  await see('Offline');
  await visitAll();
});

it('lets an admin review and shortlist an applicant', async () => {
  const [admin, member] = await Promise.all([
    newMember({ audience: 'employer' }),
    newMember({ displayName: 'Bo Chen' }),
  ]);
  const vacancy = await newVacancy(admin);
  const { id } = await member.call(applicationRoutes.submit, {
    body: { vacancyId: vacancy.id, fieldId: member.fields[0].id, coverNote: 'Regards, Bo' },
  });
  const hasStatus = (status: string) =>
    waitFor(
      async () =>
        expect(await member.call(applicationRoutes.detail, { params: { id } })).toMatchObject({ status }),
      { interval: 200 },
    );
  await launch(appLinks.applicants(vacancy.id), admin);

  await press('Review Bo Chen');
  await see('Regards, Bo');
  await hasStatus('viewed');
  await press('Shortlist this applicant');
  await hasStatus('shortlisted');
});
