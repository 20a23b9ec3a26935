import { accountScreens } from './account/screens';
import { candidateScreens } from './candidates/screens';
import { chatScreens } from './chat/screens';
import { feedScreens } from './feed/screens';
import { hiringScreens } from './hiring/screens';
import { jobScreens } from './jobs/screens';
import { searchScreens } from './search/screens';
import { trackerScreens } from './tracker/screens';
import { groupScreens } from './groups/screens';
import { notificationScreens } from './notifications/screens';
import { organizationScreens } from './organizations/screens';
import { preferenceScreens } from './preferences/screens';
import { profileScreens } from './profile/screens';
import { presenceScreens } from './presence/screens';
import { recommendationScreens } from './recommendations/screens';
import { safetyScreens } from './safety/screens';
import { selfServiceScreens } from './self-service/screens';
import { vacancyScreens } from './vacancies/screens';

/** Every screen of the app, a line per feature. Menu entries appear in this order within their section. */
export const SCREENS = {
  ...feedScreens,
  ...jobScreens,
  ...trackerScreens,
  ...vacancyScreens,
  ...organizationScreens,
  ...hiringScreens,
  ...candidateScreens,
  ...preferenceScreens,
  ...searchScreens,
  ...chatScreens,
  ...presenceScreens,
  ...groupScreens,
  ...recommendationScreens,
  ...notificationScreens,
  ...profileScreens,
  ...accountScreens,
  ...selfServiceScreens,
  ...safetyScreens,
};
