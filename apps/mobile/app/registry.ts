import { accountScreens } from './account/screens';
import { feedScreens } from './feed/screens';
import { notificationScreens } from './notifications/screens';

/** Every screen of the app, a line per feature. Menu entries appear in this order within their section. */
export const SCREENS = {
  ...feedScreens,
  ...notificationScreens,
  ...accountScreens,
};
