import { randomUUID } from 'node:crypto';
import { applicationRoutes } from '@rung/shared/applications';
import { followRoutes } from '@rung/shared/follows';
import { appLinks } from '@rung/shared/links';
import { opportunityRoutes } from '@rung/shared/opportunities';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { getPermissionsAsync, scheduleNotificationAsync } from 'expo-notifications';
import { Alert, Dimensions, Linking, Platform } from 'react-native';
import { RungApp } from '@/app/rung-app';
import { endSession } from '@/lib/api';
import { useSocketStatus } from '@/lib/live';
import { signIn } from '@/lib/session';
import { deviceStore } from '@/lib/storage';
import { intercept } from './support/network';
import { newMember, newVacancy, offerPdf } from './support/scene';

// The list may draw again between finding a control and pressing it, so both happen in one step.
async function press(name: string | RegExp) {
  await screen.findAllByRole('button', { name });
  fireEvent.press(screen.getAllByRole('button', { name })[0]);
}
const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);
const see = (text: string | RegExp) => screen.findAllByText(text);

/** Starts the app as a tapped link would. */
async function launch(path: string, member?) {
  if (member) await signIn(member.credentials);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(`rung:/${path}`);
  render(<RungApp />);
}

async function signInByForm({ credentials }) {
  await type('Email', credentials.email);
  await type('Password', credentials.password);
  await press('Sign in');
}

async function answerAlert(title: string, button: string) {
  await waitFor(() => expect(jest.mocked(Alert.alert).mock.lastCall?.[0]).toBe(title));
  await act(async () =>
    jest
      .mocked(Alert.alert)
      .mock.lastCall[2].find(({ text }) => text === button)
      .onPress(),
  );
}

beforeAll(() => {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
  jest.spyOn(Alert, 'alert');
});

afterEach(async () => {
  await act(endSession);
  onlineManager.setOnline(true);
});

it('finds a job, applies with a CV, and tracks the application', async () => {
  const title = `Surveyor ${randomUUID().slice(-8)}`;
  await newVacancy(await newMember(), { title });
  const member = await newMember();
  await launch('/jobs');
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

it('shows the tracker from its cache after a cold start offline', async () => {
  const member = await newMember();
  await member.call(opportunityRoutes.create, {
    body: { title: 'Head Baker', organization: 'Café Nord', status: 'submitted' },
  });
  await launch(appLinks.applications, member);
  await see('Head Baker');
  await waitFor(async () =>
    expect(JSON.stringify(await deviceStore.get(`${member.id}/cache`))).toContain('Head Baker'),
  );

  screen.unmount();
  intercept(() => Promise.reject(new TypeError('Network request failed')));
  onlineManager.setOnline(false);
  await launch(appLinks.applications);
  await see('Offline');
  await see('Head Baker');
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

it('explains denied photos and notifications, with a link to settings', async () => {
  await launch('/compose', await newMember());
  jest.mocked(launchImageLibraryAsync).mockRejectedValueOnce(new Error('Missing photo library permission'));
  await press('Add photos');
  await answerAlert('Allow access to your photos', 'Open settings');

  await press('Menu');
  await press('Settings');
  await press(/Alerts on this device/);
  await answerAlert('Allow notifications', 'Open settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(2);
  await press(/^Notifications/);
  await see('Nothing new');
});

it('registers the device and raises a notification from the in-app list', async () => {
  const [member, fan] = await Promise.all([newMember(), newMember({ displayName: 'Cy Dunn' })]);
  jest.mocked(getPermissionsAsync).mockResolvedValue({ granted: true });
  const registered = [];
  intercept(
    ({ path, body }, forward) => (path === '/device-tokens' && registered.push(JSON.parse(body)), forward()),
  );
  await launch('/feed', member);
  await waitFor(() =>
    expect([registered, useSocketStatus.getState()]).toEqual([
      [{ token: expect.stringMatching(/^local-/), platform: Platform.OS }],
      'ready',
    ]),
  );

  await fan.call(followRoutes.follow, { params: { targetType: 'user', targetId: member.id } });
  await waitFor(() =>
    expect(jest.mocked(scheduleNotificationAsync).mock.lastCall?.[0].content).toMatchObject({
      body: expect.stringContaining('Cy Dunn'),
      data: { targetPath: appLinks.member(fan.id) },
    }),
  );
});
