import { useState, type ReactElement } from 'react';
import { Avatar, Button, Card, Divider, IconRow, Loaded, Screen } from '@/components/kit';
import { ContactSheet, DetailsSheet } from '@/components/profile/details-sheet';
import { FieldEditor } from '@/components/profile/field-editor';
import { FieldTools } from '@/components/profile/field-tools';
import { go } from '@/lib/navigation';
import { fieldOf, useMemberProfile } from '@/lib/profile';
import { useMember } from '@/lib/session';

export default function EditorScreen({ fieldId }: { fieldId?: string }): ReactElement {
  const member = useMember();
  const read = useMemberProfile(member.id);
  const [chosenId, setChosenId] = useState(fieldId);
  const [sheet, setSheet] = useState<'details' | 'contact'>();
  const close = (): void => setSheet(undefined);
  const contact = [member.phone, member.contactEmail].filter(Boolean).join(' · ');
  const done = (
    <Button label="Done" variant="tinted" size="small" onPress={() => go('Profile', { fieldId: chosenId })} />
  );
  return (
    <Screen eyebrow="Profile" title="Edit profile" action={done}>
      <Card flush>
        <IconRow
          leading={<Avatar name={member.displayName} url={member.photoUrl} size={36} />}
          label="About you"
          detail="Photo, name, headline, location, summary and links"
          onPress={() => setSheet('details')}
        />
        <Divider />
        <IconRow
          icon="call-outline"
          label="Contact details"
          detail={contact || 'Only sent with your applications'}
          onPress={() => setSheet('contact')}
        />
        <Divider />
        <IconRow
          icon="cloud-upload-outline"
          label="Import a CV"
          detail="PDF, Word, JSON Resume or LinkedIn's archive"
          onPress={() => go('ProfileImport')}
        />
      </Card>
      <Loaded read={read}>
        {(profile) => {
          const field = fieldOf(profile, chosenId);
          return (
            field && (
              <>
                <FieldTools fields={profile.fields} field={field} onChoose={setChosenId} />
                <FieldEditor fields={profile.fields} field={field} />
              </>
            )
          );
        }}
      </Loaded>
      {sheet === 'details' && <DetailsSheet onClose={close} />}
      {sheet === 'contact' && <ContactSheet onClose={close} />}
    </Screen>
  );
}
