import { openBrowserAsync } from 'expo-web-browser';
import { Platform, Share } from 'react-native';

export async function openWebPage(url: string): Promise<void> {
  await openBrowserAsync(url);
}

export async function shareUrl(url: string, title: string): Promise<void> {
  // Android shares only the message.
  await Share.share(Platform.OS === 'ios' ? { url } : { title, message: url });
}
