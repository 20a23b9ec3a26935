import { Linking } from 'react-native';
import { askToConfirm } from '../feedback';

const EXPLANATIONS = {
  photos: {
    title: 'Allow access to your photos',
    message: 'Rung needs it to attach the photos and videos that you choose. It reads no others.',
  },
  files: {
    title: 'Allow access to your files',
    message: 'Rung needs it to attach the CV or document that you choose. It reads no others.',
  },
  notifications: {
    title: 'Allow notifications',
    message:
      'Rung uses them for replies, interviews and reminders. Your Notifications list works either way.',
  },
};

export async function explainDenied(permission: keyof typeof EXPLANATIONS): Promise<void> {
  const wanted = await askToConfirm({
    ...EXPLANATIONS[permission],
    confirmLabel: 'Open settings',
    cancelLabel: 'Not now',
  });
  if (wanted) await Linking.openSettings();
}
