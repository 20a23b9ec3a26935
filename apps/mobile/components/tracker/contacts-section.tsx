import { contactInput, type Contact, type OpportunityDetail } from '@rung/shared/opportunities';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar, IconButton, Text } from '@/components/kit';
import { TextField } from '@/components/kit/fields';
import { openLink } from '@/lib/files';
import { useSchemaForm } from '@/lib/forms';
import { newId } from '@/lib/ids';
import { putContact, removeContact } from '@/lib/tracker';
import { adding, RecordSection } from './record-section';
import { RecordSheet } from './record-sheet';

const BLANK = { name: '', role: null, email: null, phone: null };

function ContactSheet({
  job,
  contact,
  onClose,
}: {
  job: OpportunityDetail;
  contact?: Contact;
  onClose: () => void;
}): ReactElement {
  const draftKey = `contact/${contact?.id ?? job.id}`;
  const form = useSchemaForm(contactInput, { draftKey, defaultValues: contact ?? BLANK });
  const { control } = form;
  return (
    <RecordSheet
      title={contact ? 'Edit contact' : 'Add a contact'}
      form={form}
      onSave={(parsed) => putContact(job, { ...BLANK, ...parsed, id: contact?.id ?? newId() }, draftKey)}
      onDelete={contact && (() => removeContact(job, contact.id))}
      onClose={onClose}
    >
      <TextField control={control} name="name" label="Name" autoFocus={!contact} />
      <TextField control={control} name="role" label="Role" optional />
      <TextField
        control={control}
        name="email"
        label="Email"
        optional
        inputMode="email"
        autoCapitalize="none"
      />
      <TextField control={control} name="phone" label="Phone" optional inputMode="tel" />
    </RecordSheet>
  );
}

function ContactLine({ contact, onEdit }: { contact: Contact; onEdit: () => void }): ReactElement {
  const { name, role, email, phone } = contact;
  return (
    <View className="-mr-2 flex-row items-center">
      <Avatar name={name} size={36} />
      <View className="ml-3 flex-1">
        <Text variant="strong">{name}</Text>
        <Text variant="caption" selectable>
          {[role, email, phone].filter(Boolean).join('\n')}
        </Text>
      </View>
      {email ? (
        <IconButton
          label={`Email ${name}`}
          icon="mail-outline"
          tone="accent"
          onPress={() => openLink(`mailto:${encodeURIComponent(email).replace('%40', '@')}`)}
        />
      ) : null}
      {phone ? (
        <IconButton
          label={`Call ${name}`}
          icon="call-outline"
          tone="accent"
          onPress={() => openLink(`tel:${phone.replace(/[^\d+]/g, '')}`)}
        />
      ) : null}
      <IconButton label={`Edit ${name}`} icon="create-outline" tone="muted" onPress={onEdit} />
    </View>
  );
}

export function ContactsSection({ job }: { job: OpportunityDetail }): ReactElement {
  const [sheet, setSheet] = useState<{ contact?: Contact }>();
  return (
    <RecordSection title="Contacts" action={adding('a contact', () => setSheet({}))}>
      {job.contacts.length === 0 && (
        <Text variant="caption">The recruiter, the manager, or whoever referred you.</Text>
      )}
      {job.contacts.map((contact) => (
        <ContactLine key={contact.id} contact={contact} onEdit={() => setSheet({ contact })} />
      ))}
      {sheet && <ContactSheet job={job} contact={sheet.contact} onClose={() => setSheet(undefined)} />}
    </RecordSection>
  );
}
