import { ENTRY_KIND_HEADINGS, type EntryKind } from '@rung/shared/profiles';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import {
  offeredDetails,
  type DetailName,
  type FieldsOfEntry,
  type ImportReview,
  type ReviewedEntry,
} from '@/lib/cvs';
import { useMember } from '@/lib/session';
import { Button, Card, ChipRow, ChoiceChip, IconButton, StatusPill, Text } from '../kit';
import { EntrySummary } from '../profile/entry-summary';
import { TickRow } from './tick-row';

const DETAIL_LABELS: Record<DetailName, string> = {
  displayName: 'Name',
  headline: 'Headline',
  location: 'Location',
  summary: 'Summary',
  phone: 'Phone, for applications only',
  contactEmail: 'Email, for applications only',
};

interface SectionProps {
  review: ImportReview;
  onChange: (review: ImportReview) => void;
}

function Section({
  title,
  action,
  children,
}: {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}): ReactElement {
  return (
    <Card flush>
      <View className="min-h-14 flex-row items-center gap-2 pl-4 pr-2">
        <Text variant="heading" level={2} className="flex-1">
          {title}
        </Text>
        {action}
      </View>
      {children}
    </Card>
  );
}

export function DetailsSection({ review, onChange }: SectionProps): ReactElement | null {
  const member = useMember();
  const offered = offeredDetails(review, member);
  if (offered.length === 0) return null;
  return (
    <Section title="About you">
      {offered.map(({ name, value, chosen }) => (
        <TickRow
          key={name}
          ticked={chosen}
          onChange={(ticked) =>
            onChange({ ...review, chosenDetails: { ...review.chosenDetails, [name]: ticked } })
          }
        >
          <View className="flex-1">
            <Text variant="caption">
              {DETAIL_LABELS[name]}
              {member[name] ? ' (replaces yours)' : ''}
            </Text>
            <Text tone="heading" numberOfLines={4}>
              {value}
            </Text>
          </View>
        </TickRow>
      ))}
    </Section>
  );
}

function FieldChips({
  entry,
  chosen,
  onChange,
}: {
  entry: ReviewedEntry;
  chosen: string[];
  onChange: (fieldIds: string[]) => void;
}): ReactElement {
  const { fields } = useMember();
  return (
    <View role="group" aria-label={`Fields for ${entry.title}`} className="-mt-2 pb-1 pl-12 pr-4">
      <ChipRow>
        {fields.map(({ id, name }) => (
          <ChoiceChip
            key={id}
            role="checkbox"
            label={name}
            selected={chosen.includes(id)}
            onPress={() =>
              onChange(chosen.includes(id) ? chosen.filter((other) => other !== id) : [...chosen, id])
            }
          />
        ))}
      </ChipRow>
    </View>
  );
}

type EntriesProps = SectionProps & {
  kind: EntryKind;
  fieldsOf: FieldsOfEntry;
  onEdit: (entry: ReviewedEntry) => void;
};

export function EntriesSection({
  review,
  kind,
  fieldsOf,
  onChange,
  onEdit,
}: EntriesProps): ReactElement | null {
  const { fields } = useMember();
  const entries = review.entries.filter((entry) => entry.kind === kind);
  if (entries.length === 0) return null;

  const heading = ENTRY_KIND_HEADINGS[kind];
  const nameOf = (fieldId: string | null | undefined): string | undefined =>
    fields.find(({ id }) => id === fieldId)?.name;
  const change = (some: ReviewedEntry[], changes: Partial<ReviewedEntry>): void =>
    onChange({
      ...review,
      entries: review.entries.map((entry) => (some.includes(entry) ? { ...entry, ...changes } : entry)),
    });
  const allChosen = entries.every(({ chosen }) => chosen);
  const toggle = allChosen ? 'Untick all' : 'Tick all';
  return (
    <Section
      title={heading}
      action={
        entries.length > 1 && (
          <Button
            label={toggle}
            spokenLabel={`${toggle} ${heading}`}
            variant="ghost"
            size="small"
            onPress={() => change(entries, { chosen: !allChosen })}
          />
        )
      }
    >
      {entries.map((entry) => (
        <TickRow
          key={entry.key}
          ticked={entry.chosen}
          onChange={(ticked) => change([entry], { chosen: ticked })}
          below={
            entry.chosen &&
            fields.length > 1 && (
              <FieldChips
                entry={entry}
                chosen={fieldsOf(entry)}
                onChange={(fieldIds) =>
                  change([entry], fieldIds.length > 0 ? { fieldIds } : { chosen: false })
                }
              />
            )
          }
          trailing={
            <IconButton label={`Edit ${entry.title}`} icon="create-outline" onPress={() => onEdit(entry)} />
          }
        >
          <EntrySummary entry={entry}>
            {entry.description ? (
              <Text variant="caption" numberOfLines={2}>
                {entry.description}
              </Text>
            ) : null}
            {nameOf(entry.foundInFieldId) && (
              <StatusPill tone="muted" label={`Already in ${nameOf(entry.foundInFieldId)}`} />
            )}
          </EntrySummary>
        </TickRow>
      ))}
    </Section>
  );
}
