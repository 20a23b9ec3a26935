import type { ProfileSnapshot } from '@rung/shared/applications';
import { ENTRY_KIND_HEADINGS, ENTRY_KINDS, formatEntryDates, type Entry } from '@rung/shared/profiles';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Chip, ChipRow, Prose, SectionHeading, Text } from '@/components/kit';
import { saveFile } from '@/lib/files';

function SentEntry({ entry }: { entry: Entry }): ReactElement {
  const { title, organization, description, fileUrl } = entry;
  const byline = [organization, formatEntryDates(entry)].filter(Boolean).join(' · ');
  return (
    <View className="gap-0.5">
      <Text variant="strong">{title}</Text>
      {byline ? <Text variant="caption">{byline}</Text> : null}
      {description ? <Prose text={description} /> : null}
      {fileUrl ? (
        <Button
          label="Open the file"
          spokenLabel={`Open the file of ${title}`}
          icon="attach"
          variant="tinted"
          size="small"
          className="mt-1 self-start"
          onPress={() => saveFile(fileUrl)}
        />
      ) : null}
    </View>
  );
}

/** The profile that goes with an application, as its employer reads it. */
export function SnapshotView({ snapshot }: { snapshot: ProfileSnapshot }): ReactElement {
  const { headline, location, phone, contactEmail, links, summary, entries } = snapshot;
  const details = [location, contactEmail, phone, ...links].filter(Boolean).join('\n');
  return (
    <View className="gap-4">
      {(headline !== '' || details !== '') && (
        <View className="gap-1">
          {headline ? <Text variant="strong">{headline}</Text> : null}
          {details ? (
            <Text variant="caption" selectable>
              {details}
            </Text>
          ) : null}
        </View>
      )}
      {summary ? <Prose text={summary} /> : null}
      {ENTRY_KINDS.map((kind) => {
        const ofKind = entries.filter((entry) => entry.kind === kind);
        if (ofKind.length === 0) return null;
        return (
          <View key={kind} className="gap-2">
            <SectionHeading title={ENTRY_KIND_HEADINGS[kind]} />
            {kind === 'skill' ? (
              <ChipRow>
                {ofKind.map(({ id, title }) => (
                  <Chip key={id} label={title} />
                ))}
              </ChipRow>
            ) : (
              ofKind.map((entry) => <SentEntry key={entry.id} entry={entry} />)
            )}
          </View>
        );
      })}
    </View>
  );
}
