import { ENTRY_KIND_HEADINGS, type EntryKind } from '@rung/shared/profiles';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { offeredDetails, type DetailName, type ImportReview, type ReviewedEntry } from '@/lib/cvs';
import { useMember } from '@/lib/session';
import { Button, Card, IconButton, StatusPill, Text } from '../kit';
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
          label={`${DETAIL_LABELS[name]}: ${value}`}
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

type EntriesProps = SectionProps & { kind: EntryKind; onEdit: (entry: ReviewedEntry) => void };

export function EntriesSection({ review, kind, onChange, onEdit }: EntriesProps): ReactElement | null {
  const { fields } = useMember();
  const entries = review.entries.filter((entry) => entry.kind === kind);
  if (entries.length === 0) return null;

  const heading = ENTRY_KIND_HEADINGS[kind];
  const nameOf = (fieldId: string | null | undefined): string | undefined =>
    fields.find(({ id }) => id === fieldId)?.name;
  const choose = (some: ReviewedEntry[], chosen: boolean): void =>
    onChange({
      ...review,
      entries: review.entries.map((entry) => (some.includes(entry) ? { ...entry, chosen } : entry)),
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
            onPress={() => choose(entries, !allChosen)}
          />
        )
      }
    >
      {entries.map((entry) => (
        <TickRow
          key={entry.key}
          label={entry.title}
          ticked={entry.chosen}
          onChange={(ticked) => choose([entry], ticked)}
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
            {nameOf(entry.fieldId) && <StatusPill tone="accent" label={`Goes to ${nameOf(entry.fieldId)}`} />}
          </EntrySummary>
        </TickRow>
      ))}
    </Section>
  );
}
