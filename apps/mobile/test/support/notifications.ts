// The part of expo-notifications that the app uses. It answers as Android 13 does, "denied" until it has asked.
export const phone = {
  allowed: false,
  answer: false,
  prompts: 0,
  tapped: null,
  raised: [],
  alarms: new Map(),
};
const channels = new Set();

export function resetPhone() {
  Object.assign(phone, {
    allowed: false,
    answer: false,
    prompts: 0,
    tapped: null,
    raised: [],
    alarms: new Map(),
  });
}

export const AndroidImportance = {};
export const SchedulableTriggerInputTypes = { DATE: 'date' };
export const setNotificationHandler = () => undefined;
export const setNotificationChannelAsync = async (id) => void channels.add(id);
export const getPermissionsAsync = async () => ({
  granted: phone.allowed,
  status: phone.allowed ? 'granted' : 'denied',
  canAskAgain: phone.prompts < 2,
});

export function requestPermissionsAsync() {
  phone.prompts++;
  phone.allowed = phone.answer;
  return getPermissionsAsync();
}

export async function scheduleNotificationAsync(request) {
  if (!channels.has(request.trigger?.channelId))
    throw new Error('Android would file this under Miscellaneous.');
  if (request.trigger.date) phone.alarms.set(request.identifier, request);
  else phone.raised.push(request.content);
}

export const getAllScheduledNotificationsAsync = async () => [...phone.alarms.values()];
export const cancelScheduledNotificationAsync = async (id) => void phone.alarms.delete(id);
export const getLastNotificationResponse = () => phone.tapped && { notification: { request: phone.tapped } };
export const clearLastNotificationResponse = () => void (phone.tapped = null);
export const addNotificationResponseReceivedListener = () => ({ remove() {} });
