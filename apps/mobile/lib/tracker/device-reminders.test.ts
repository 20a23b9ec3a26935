import * as device from 'expo-notifications';
import { scheduleOnly } from './device-reminders';
import { remindersFor } from './reminder';

jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DATE: 'date' },
  getAllScheduledNotificationsAsync: jest.fn(async () => [
    { identifier: 'reminder:old' },
    { identifier: 'other' },
  ]),
  cancelScheduledNotificationAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getPermissionsAsync: jest.fn(async () => ({ granted: true })),
  requestPermissionsAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const step = (kind, at) => ({
  kind,
  at,
  id: kind,
  detail: 'Prepare',
  title: 'Cook',
  party: 'Inn',
  targetPath: '/x',
});
const reminders = remindersFor(
  [
    step('interview', '2030-03-01T14:00Z'),
    step('task', '2030-03-01T09:00Z'),
    step('task', '2030-02-01T09:00Z'),
    step('offer', '2030-03-05T09:00Z'),
  ],
  new Date('2030-02-28'),
);

beforeEach(() => jest.clearAllMocks());

test('interviews and tasks that are ahead replace the earlier reminders', async () => {
  await scheduleOnly(reminders);
  expect(device.cancelScheduledNotificationAsync.mock.calls).toEqual([['reminder:old']]);
  expect(device.scheduleNotificationAsync.mock.calls.flat()).toMatchObject([
    { content: { title: 'Prepare' }, trigger: { date: new Date('2030-03-01T09:00Z') } },
    { content: { body: 'Cook · Inn' }, trigger: { date: new Date('2030-03-01T13:00Z') } },
  ]);
});

test('a member who refused notifications is not asked again', async () => {
  device.getPermissionsAsync.mockResolvedValueOnce({ granted: false, status: 'denied' });
  await scheduleOnly(reminders);
  expect(device.requestPermissionsAsync).not.toHaveBeenCalled();
  expect(device.scheduleNotificationAsync).not.toHaveBeenCalled();
});
