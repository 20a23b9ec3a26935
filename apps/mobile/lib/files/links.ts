import { Linking } from 'react-native';
import { absoluteUrl, toastFailure } from '../api';
import { openWebPage, shareUrl } from './system-links';

/** Opens a web address, a page of our server, or a `mailto:` or `tel:` link. Other schemes are ignored. */
export function openLink(url: string): void {
  if (/^(https?:|\/)/i.test(url)) openWebPage(absoluteUrl(url)).catch(toastFailure);
  else if (/^(mailto|tel):/i.test(url)) Linking.openURL(url).catch(toastFailure);
}

/** Shares an app path or an address: through the system's share sheet, or else as a copied link. */
export function shareLink(url: string, title: string): void {
  shareUrl(absoluteUrl(url), title).catch(toastFailure);
}
