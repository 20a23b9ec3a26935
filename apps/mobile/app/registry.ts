import { accountScreens } from './account/screens';
import { feedScreens } from './feed/screens';
import { jobScreens } from './jobs/screens';
import { notificationScreens } from './notifications/screens';
import { searchScreens } from './search/screens';

/** Every screen of the app, a line per feature. Menu entries appear in this order within their section. */
export const SCREENS = {
  ...feedScreens,
  ...jobScreens,
  ...searchScreens,
  ...notificationScreens,
  ...accountScreens,
};
