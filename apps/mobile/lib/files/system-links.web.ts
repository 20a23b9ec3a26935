import { setStringAsync } from 'expo-clipboard';
import { toast } from '../feedback';

export function openWebPage(url: string): Promise<void> {
  window.open(url, '_blank', 'noopener,noreferrer');
  return Promise.resolve();
}

export async function shareUrl(url: string, title: string): Promise<void> {
  // Closing the share sheet rejects, and is no failure.
  if ('share' in navigator) return navigator.share({ url, title }).catch(() => undefined);
  await setStringAsync(url);
  toast('Link copied.');
}
