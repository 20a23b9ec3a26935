import { ownDataRoutes } from '@rung/shared/self-service';
import type { ReactElement } from 'react';
import { routeUrl } from '@/lib/api';
import { saveFile } from '@/lib/files';
import { go } from '@/lib/navigation';
import { IconRow } from '../kit';

/** The rows of Settings with which members look after their own account. */
export function AccountRows(): ReactElement {
  return (
    <>
      <IconRow
        icon="options-outline"
        label="Job preferences"
        detail="Open to work, and who can find you"
        onPress={() => go('JobPreferences')}
      />
      <IconRow
        icon="mail-outline"
        label="Email"
        detail="Choose what we send you"
        onPress={() => go('MailSettings')}
      />
      <IconRow icon="key-outline" label="Change password" onPress={() => go('ChangePassword')} />
      <IconRow icon="ban-outline" label="Blocked members" onPress={() => go('Blocked')} />
      <IconRow
        icon="download-outline"
        label="Download my data"
        detail="Your records and files, as one archive"
        onPress={() => saveFile(routeUrl(ownDataRoutes.download))}
      />
      <IconRow
        icon="trash-outline"
        tone="danger"
        label="Delete my account"
        onPress={() => go('DeleteAccount')}
      />
    </>
  );
}
