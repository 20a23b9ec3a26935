import {
  MAX_HEADLINE,
  MAX_INTERESTS,
  MAX_LINKS,
  MAX_SUMMARY,
  memberChanges,
  memberRoutes,
} from '@rung/shared/profiles';
import type { ReactElement } from 'react';
import { useSchemaForm } from '@/lib/forms';
import { useProfileWrite } from '@/lib/profile';
import { suggestFields } from '@/lib/vocabulary';
import { useMember } from '@/lib/session';
import { Text } from '../kit';
import { TagsField, TextField, UploadField } from '../kit/fields';
import { FormSheet } from './form-sheet';

export function DetailsSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { photoUrl, displayName, headline, location, summary, links, interests } = useMember();
  const draftKey = 'profile-details';
  const defaultValues = { photoUrl, displayName, headline, location, summary, links, interests };
  const form = useSchemaForm(memberChanges, { defaultValues, draftKey });
  const update = useProfileWrite(memberRoutes.update);
  const optional = { control: form.control, optional: true };
  return (
    <FormSheet title="About you" {...{ form, draftKey, onClose }} onSave={(body) => update.submit({ body })}>
      <UploadField {...optional} name="photoUrl" label="Photo" accept="photo" />
      <TextField control={form.control} name="displayName" label="Display name" autoCapitalize="words" />
      <TextField {...optional} name="headline" label="Headline" limit={MAX_HEADLINE} />
      <TextField {...optional} name="location" label="Location" placeholder="Town or city" />
      <TextField {...optional} name="summary" label="Summary" lines={4} limit={MAX_SUMMARY} />
      <TagsField
        {...optional}
        name="links"
        label="Links"
        limit={MAX_LINKS}
        placeholder="example.com/portfolio"
      />
      <TagsField
        {...optional}
        name="interests"
        label="Interests"
        limit={MAX_INTERESTS}
        suggest={suggestFields}
      />
    </FormSheet>
  );
}

export function ContactSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { phone, contactEmail } = useMember();
  const draftKey = 'profile-contact';
  const form = useSchemaForm(memberChanges, { defaultValues: { phone, contactEmail }, draftKey });
  const update = useProfileWrite(memberRoutes.update);
  const optional = { control: form.control, optional: true };
  return (
    <FormSheet
      title="Contact details"
      {...{ form, draftKey, onClose }}
      onSave={(body) => update.submit({ body })}
    >
      <Text tone="muted">
        These are never on your profile. They go out with your applications and on CVs that you export.
      </Text>
      <TextField {...optional} name="phone" label="Phone" inputMode="tel" autoComplete="tel" />
      <TextField
        {...optional}
        name="contactEmail"
        label="Contact email"
        inputMode="email"
        autoCapitalize="none"
      />
    </FormSheet>
  );
}
