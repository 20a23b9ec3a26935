import { counted } from '@rung/shared/core';
import { cvImportRoutes, type ReadEntry } from '@rung/shared/cvs';
import { ENTRY_KINDS, type EntryInput } from '@rung/shared/profiles';
import { useState, type ReactElement } from 'react';
import { toastFailure } from '@/lib/api';
import {
  canBeCv,
  chosenDetails,
  keepAsCv,
  useEntryFields,
  type ImportReview,
  type ReviewedEntry,
} from '@/lib/cvs';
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

const BEST_FIT = { value: '', label: 'The fields that each entry fits' };

export function ImportReviewPage({ review, onChange, onEnd }: ImportReviewProps): ReactElement {
  const member = useMember();
  const [editing, setEditing] = useState<ReviewedEntry>();
  const save = useProfileWrite(cvImportRoutes.save);
  const { fieldsOf, isSorting } = useEntryFields(review);
  const details = chosenDetails(review, member);
  const chosen = review.entries.filter((entry) => entry.chosen);
  const count = chosen.length;

  async function finish(): Promise<void> {
    const batches = member.fields
      .map((field) => ({ field, entries: chosen.filter((entry) => fieldsOf(entry).includes(field.id)) }))
      .filter(({ entries }) => entries.length > 0);
    const added: string[] = [];
    if (Object.keys(details).length > 0) await save.submit({ body: { details, entries: [] } });
    // A field at a time, since together they may hold more than one request takes.
    for (const { field, entries } of batches) {
      const { created } = await save.submit({
        body: { entries: entries.map((entry) => ({ ...entry, fieldId: field.id })) },
      });
      if (created > 0) added.push(`${counted(created, 'entry', 'entries')} to ${field.name}`);
    }
    if (review.keepFile) keepAsCv(review.file).catch(toastFailure);
    toast(added.length > 0 ? `Added ${added.join(' and ')}.` : 'Your profile is up to date.');
    go('Profile', { fieldId: batches[0]?.field.id });
    onEnd();
  }

  function sendAllTo(fieldId: string): void {
    const entries = review.entries.map((entry) => ({ ...entry, fieldIds: undefined }));
    onChange({ ...review, entries, fieldId: fieldId || undefined });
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
      title="Check what was read"
      subtitle={`From ${review.file.name}. Correct anything that is wrong, and untick what you don't want.`}
      footer={
        <>
          <Button label="Discard" variant="secondary" onPress={discard} />
          <Button
            label={count > 0 ? `Add ${counted(count, 'entry', 'entries')}` : 'Save'}
            className="flex-1"
            disabled={count === 0 && Object.keys(details).length === 0 && !review.keepFile}
            loading={save.isPending || isSorting}
            onPress={() => finish().catch(toastFailure)}
          />
        </>
      }
    >
      {review.notes.length > 0 && <Banner tone="warning" message={review.notes.join('\n')} />}
      {(member.fields.length > 1 || canBeCv(review.file)) && (
        <Card>
          {member.fields.length > 1 && (
            <FieldFrame label="Add to" hint="An entry may go in more than one.">
              <Select
                label="Add to"
                options={[BEST_FIT, ...member.fields.map(({ id, name }) => ({ value: id, label: name }))]}
                value={review.fieldId ?? BEST_FIT.value}
                onChange={sendAllTo}
              />
            </FieldFrame>
          )}
          {canBeCv(review.file) && (
            <SwitchRow
              label="Keep the file in My CVs"
              hint="Ready to attach when you apply."
              value={review.keepFile}
              onChange={(keepFile) => onChange({ ...review, keepFile })}
            />
          )}
        </Card>
      )}
      <DetailsSection review={review} onChange={onChange} />
      {ENTRY_KINDS.map((kind) => (
        <EntriesSection
          key={kind}
          kind={kind}
          review={review}
          onChange={onChange}
          onEdit={setEditing}
          fieldsOf={fieldsOf}
        />
      ))}
      {editing && (
        <EntrySheet
          entry={editing}
          onSave={(changes) => correct(editing, changes)}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Screen>
  );
}
