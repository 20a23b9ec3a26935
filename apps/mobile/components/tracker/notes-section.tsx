import { MAX_NOTES, MAX_TAGS, privateMarks, type Opportunity } from '@rung/shared/opportunities';
import { useState, type ReactElement } from 'react';
import { Chip, ChipRow, Prose, Text } from '@/components/kit';
import { TagsField, TextField } from '@/components/kit/fields';
import { useSchemaForm } from '@/lib/forms';
import { mark } from '@/lib/tracker';
import { RecordSection } from './record-section';
import { RecordSheet } from './record-sheet';

function NotesSheet({ job, onClose }: { job: Opportunity; onClose: () => void }): ReactElement {
  const draftKey = `notes/${job.id}`;
  const form = useSchemaForm(privateMarks, { draftKey, defaultValues: { notes: job.notes, tags: job.tags } });
  return (
    <RecordSheet
      title="Notes and tags"
      form={form}
      onSave={(marks) => mark(job, marks, draftKey)}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="notes"
        label="Notes"
        hint="Only you can see these."
        lines={7}
        limit={MAX_NOTES}
        autoFocus
      />
      <TagsField
        control={form.control}
        name="tags"
        label="Tags"
        optional
        limit={MAX_TAGS}
        placeholder="Remote, Top pick"
      />
    </RecordSheet>
  );
}

export function NotesSection({ job }: { job: Opportunity }): ReactElement {
  const [editing, setEditing] = useState(false);
  const { notes, tags } = job;
  return (
    <RecordSection
      title="Notes and tags"
      action={{
        label: 'Edit',
        spokenLabel: 'Edit notes and tags',
        icon: 'create-outline',
        onPress: () => setEditing(true),
      }}
    >
      {notes ? (
        <Prose text={notes} />
      ) : (
        <Text variant="caption">Only you can see your notes, tags, tasks and contacts.</Text>
      )}
      {tags.length > 0 && (
        <ChipRow>
          {tags.map((tag) => (
            <Chip key={tag} label={tag} />
          ))}
        </ChipRow>
      )}
      {editing && <NotesSheet job={job} onClose={() => setEditing(false)} />}
    </RecordSection>
  );
}
