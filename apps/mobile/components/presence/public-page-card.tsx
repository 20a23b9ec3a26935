import { publicLinks } from '@rung/shared/links';
import { type PublicProfile, publicProfileInput } from '@rung/shared/presence';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { absoluteUrl } from '@/lib/api';
import { openLink, shareLink } from '@/lib/files';
import { useSchemaForm } from '@/lib/forms';
import { usePublicProfile, useSavePublicProfile } from '@/lib/presence';
import { useMember } from '@/lib/session';
import { Button, Card, Loaded, SectionHeading, Sheet, StatusPill, Text } from '../kit';
import { FormError, MultiChoiceField, SwitchField, TextField } from '../kit/fields';

const fullAddress = (path: string): string => absoluteUrl(path).replace(/^https?:\/\//, '');

function SettingsSheet({ page, onClose }: { page: PublicProfile; onClose: () => void }): ReactElement {
  const { fields } = useMember();
  const savePage = useSavePublicProfile();
  const { control, submit, formState } = useSchemaForm(publicProfileInput, {
    // Someone who comes to set it up means to turn it on.
    defaultValues: { ...page, enabled: true },
  });
  const handle = useWatch({ control, name: 'handle' });
  const save = submit((body) => savePage.submit({ body }).then(onClose));
  return (
    <Sheet
      title="Public page"
      onClose={onClose}
      footer={<Button label="Save" className="flex-1" loading={formState.isSubmitting} onPress={save} />}
    >
      <SwitchField
        control={control}
        name="enabled"
        label="Show my page"
        hint="Anyone can open it without signing in, and search engines may list it."
      />
      <TextField
        control={control}
        name="handle"
        label="Address"
        hint={fullAddress(publicLinks.member(handle))}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <MultiChoiceField
        control={control}
        name="fieldIds"
        label="Fields to show"
        hint="Your name, photo, headline, location, summary and links show too. Contact details and files never do."
        options={fields.map(({ id, name }) => ({ value: id, label: name }))}
      />
      <FormError control={control} />
    </Sheet>
  );
}

function PageStanding({ page }: { page: PublicProfile }): ReactElement {
  const { displayName } = useMember();
  const [editing, setEditing] = useState(false);
  const path = publicLinks.member(page.handle);
  const small = { size: 'small', variant: 'secondary', className: 'grow' } as const;
  return (
    <Card>
      <StatusPill label={page.enabled ? 'On' : 'Off'} tone={page.enabled ? 'success' : 'muted'} />
      <Text tone={page.enabled ? 'body' : 'muted'}>
        {page.enabled
          ? `Anyone can open ${fullAddress(path)}`
          : 'A page with a readable address, for a CV or an email signature. You pick the fields that it shows.'}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        {page.enabled && (
          <Button
            {...small}
            label="Share link"
            variant="tinted"
            onPress={() => shareLink(path, displayName)}
          />
        )}
        {page.enabled && (
          <Button
            {...small}
            label="View"
            spokenLabel="View your public page"
            onPress={() => openLink(path)}
          />
        )}
        <Button
          {...small}
          label={page.enabled ? 'Change' : 'Set up your page'}
          onPress={() => setEditing(true)}
        />
      </View>
      {editing && <SettingsSheet page={page} onClose={() => setEditing(false)} />}
    </Card>
  );
}

export function PublicPageCard(): ReactElement {
  return (
    <View className="gap-2">
      <SectionHeading title="Public page" />
      <Loaded read={usePublicProfile()} skeletonRows={1}>
        {(page) => <PageStanding page={page} />}
      </Loaded>
    </View>
  );
}
