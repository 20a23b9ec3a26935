import { randomUUID } from 'node:crypto';
import { followRoutes } from '@rung/shared/follows';
import { appLinks } from '@rung/shared/links';
import { opportunityRoutes, plannerRoutes } from '@rung/shared/opportunities';
import { act, screen, waitFor } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Linking, Platform } from 'react-native';
import { endSession } from '@/lib/api';
import { useSocketStatus } from '@/lib/live';
import { deviceStore } from '@/lib/storage';
import { scheduleOnly } from '@/lib/tracker/device-reminders';
import { remindersFor } from '@/lib/tracker/reminder';
import { answerAlert, launch, press, see } from './support/app';
import { intercept, sockets } from './support/network';
import { phone, resetPhone } from './support/notifications';
import { newMember } from './support/scene';

const step = (kind, at) => ({ kind, at, id: kind, detail: 'Prepare', title: 'Cook', party: 'Inn' });
const alarms = () => [...phone.alarms.values()];

beforeEach(async () => {
  await scheduleOnly([]);
  await deviceStore.remove('alerts-asked');
  resetPhone();
});

it('sets alarms for the interviews and tasks ahead, and lets one that is due ring late', async () => {
  phone.allowed = true;
  const steps = [
    step('interview', '2099-03-01T14:00Z'),
    step('task', '2099-03-01T09:00Z'),
    step('offer', '2099-03-05T09:00Z'),
    step('task', '2001-02-01T09:00Z'),
  ];
  const [, , due] = remindersFor(steps);
  for (const identifier of ['moved since', due.id]) phone.alarms.set(identifier, { identifier });
  await scheduleOnly(remindersFor(steps));
  expect(alarms()).toEqual([
    { identifier: due.id },
    expect.objectContaining({ trigger: expect.objectContaining({ date: new Date('2099-03-01T09:00Z') }) }),
    expect.objectContaining({ trigger: expect.objectContaining({ date: new Date('2099-03-01T13:00Z') }) }),
  ]);
});

it('asks once to notify, and takes no for an answer', async () => {
  const reminders = remindersFor([step('task', '2099-03-01T09:00Z')]);
  await scheduleOnly(reminders);
  await scheduleOnly(reminders);
  expect([phone.prompts, alarms()]).toEqual([1, []]);
});

it('keeps an alarm while the app is closed, opens its job from a cold start, and drops it on signing out', async () => {
  phone.answer = true;
  const member = await newMember();
  const body = { title: 'Head Baker', organization: 'Café Nord' };
  const { id } = await member.call(opportunityRoutes.create, { body });
  await member.call(plannerRoutes.putTask, {
    params: { id, taskId: randomUUID() },
    body: { title: 'Bake a sample', dueAt: '2099-03-01T09:00:00Z' },
  });
  await launch(appLinks.settings, member);
  await waitFor(() => expect(alarms()).toMatchObject([{ content: { title: 'Bake a sample' } }]));

  screen.unmount();
  await new Promise(setImmediate);
  phone.tapped = alarms()[0];
  await launch(null);
  await screen.findByRole('heading', { name: 'Head Baker' });
  expect(phone.tapped).toBeNull();

  await act(endSession);
  await waitFor(() => expect(alarms()).toEqual([]));
});

it('registers the device and raises news from the in-app list, but no reminder that an alarm gives', async () => {
  const [member, fan] = await Promise.all([newMember(), newMember({ displayName: 'Cy Dunn' })]);
  phone.allowed = true;
  const registered = [];
  intercept(
    ({ path, body }, forward) => (path === '/device-tokens' && registered.push(JSON.parse(body)), forward()),
  );
  await launch(appLinks.settings, member);
  await waitFor(() =>
    expect([registered, useSocketStatus.getState()]).toEqual([
      [{ token: expect.stringMatching(/^local-/), platform: Platform.OS }],
      'ready',
    ]),
  );

  for (const type of ['reminder.task', 'reminder.interview', 'reminder.offer']) {
    const notice = { id: type, type, text: type, targetPath: appLinks.applications };
    sockets.latest.onmessage({ data: JSON.stringify({ event: 'notification.new', data: notice }) });
  }
  await fan.call(followRoutes.follow, { params: { targetType: 'user', targetId: member.id } });
  await waitFor(() =>
    expect(phone.raised).toMatchObject([
      { body: 'reminder.offer' },
      { body: expect.stringContaining('Cy Dunn'), data: { targetPath: appLinks.member(fan.id) } },
    ]),
  );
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
