import { counted } from '@rung/shared/core';
import { cvImportRoutes, type ReadEntry } from '@rung/shared/cvs';
import { ENTRY_KINDS, type EntryInput } from '@rung/shared/profiles';
import { useState, type ReactElement } from 'react';
import { toastFailure } from '@/lib/api';
import { canBeCv, chosenOf, fieldIdOf, keepAsCv, type ImportReview, type ReviewedEntry } from '@/lib/cvs';
import { askToConfirm, toast } from '@/lib/feedback';
import { go } from '@/lib/navigation';
import { useProfileWrite } from '@/lib/profile';
import { useMember } from '@/lib/session';
import { Banner, Button, Card, Screen } from '../kit';
import { FieldFrame, Select, SwitchRow } from '../kit/fields';
import { EntrySheet } from '../profile/entry-sheet';
import { DetailsSection, EntriesSection } from './review-sections';

interface ImportReviewProps {
  review: ImportReview;
  onChange: (review: ImportReview) => void;
  onEnd: () => void;
}

function FieldChoice(props: {
  label: string;
  hint?: string;
  value: string;
  onChange: (fieldId: string) => void;
}): ReactElement {
  const options = useMember().fields.map(({ id, name }) => ({ value: id, label: name }));
  return (
    <FieldFrame label={props.label} hint={props.hint}>
      <Select {...props} options={options} />
    </FieldFrame>
  );
}

export function ImportReviewPage({ review, onChange, onEnd }: ImportReviewProps): ReactElement {
  const member = useMember();
  const [editing, setEditing] = useState<ReviewedEntry>();
  const save = useProfileWrite(cvImportRoutes.save);
  const chosen = chosenOf(review, member);
  const fieldId = fieldIdOf(member, review);
  const count = chosen.entries.length;

  async function finish(): Promise<void> {
    const { created, skipped } = await save.submit({ body: chosen });
    if (review.keepFile) keepAsCv(review.file).catch(toastFailure);
    toast(
      `${counted(created, 'entry', 'entries')} added${skipped > 0 ? `, and ${skipped} already there` : ''}.`,
    );
    go('Profile', { fieldId });
    onEnd();
  }

  async function discard(): Promise<void> {
    const question = { title: 'Discard this import?', message: 'Nothing from the file has been saved.' };
    if (await askToConfirm({ ...question, confirmLabel: 'Discard', destructive: true })) onEnd();
  }

  function correct(original: ReviewedEntry, changes: EntryInput): void {
    const corrected = { ...original, ...(changes as ReadEntry), chosen: true };
    onChange({
      ...review,
      entries: review.entries.map((entry) => (entry.key === original.key ? corrected : entry)),
    });
  }

  return (
    <Screen
      eyebrow="Import a CV"
      title="Check what was read"
      subtitle={`From ${review.file.name}. Correct anything that is wrong, and untick what you don't want.`}
      footer={
        <>
          <Button label="Discard" variant="secondary" onPress={discard} />
          <Button
            label={count > 0 ? `Add ${counted(count, 'entry', 'entries')}` : 'Save'}
            className="flex-1"
            disabled={count === 0 && Object.keys(chosen.details).length === 0 && !review.keepFile}
            loading={save.isPending}
            onPress={() => finish().catch(toastFailure)}
          />
        </>
      }
    >
      {review.notes.length > 0 && <Banner tone="warning" message={review.notes.join('\n')} />}
      <Card>
        <FieldChoice
          label="Add to field"
          hint={member.fields.length > 1 ? 'Edit an entry to send it to another.' : undefined}
          value={fieldId}
          onChange={(id) => onChange({ ...review, fieldId: id })}
        />
        {canBeCv(review.file) && (
          <SwitchRow
            label="Keep the file in My CVs"
            hint="Ready to attach when you apply."
            value={review.keepFile}
            onChange={(keepFile) => onChange({ ...review, keepFile })}
          />
        )}
      </Card>
      <DetailsSection review={review} onChange={onChange} />
      {ENTRY_KINDS.map((kind) => (
        <EntriesSection key={kind} kind={kind} review={review} onChange={onChange} onEdit={setEditing} />
      ))}
      {editing && (
        <EntrySheet
          entry={editing}
          onSave={(changes) => correct(editing, changes)}
          onClose={() => setEditing(undefined)}
        >
          {member.fields.length > 1 && (
            <FieldChoice
              label="Field"
              value={fieldIdOf(member, review, editing)}
              onChange={(id) => setEditing({ ...editing, fieldId: id })}
            />
          )}
        </EntrySheet>
      )}
    </Screen>
  );
}
