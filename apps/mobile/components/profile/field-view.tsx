import { ENTRY_KIND_HEADINGS, ENTRY_KINDS, type Entry } from '@rung/shared/profiles';
import { appLinks } from '@rung/shared/links';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { saveFile } from '@/lib/files';
import { openPath } from '@/lib/navigation';
import type { ProfileField } from '@/lib/profile';
import { formatDay } from '@/lib/time';
import { Avatar, Button, Card, Chip, ChipRow, IconTile, Prose, Text } from '../kit';
import { EntrySummary } from './entry-summary';
import { ENTRY_WORDS } from './entry-words';

function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Card>
      <Text variant="heading" level={2}>
        {title}
      </Text>
      <View className="gap-4 pt-1">{children}</View>
    </Card>
  );
}

function EntryView({ entry }: { entry: Entry }): ReactElement {
  const { fileUrl } = entry;
  return (
    <View className="flex-row gap-3">
      <IconTile name={ENTRY_WORDS[entry.kind].icon} size={40} />
      <EntrySummary entry={entry}>
        {entry.description ? (
          <View className="pt-1">
            <Prose text={entry.description} />
          </View>
        ) : null}
        {fileUrl ? (
          <Button
            label="Open file"
            spokenLabel={`Open file of ${entry.title}`}
            icon="attach"
            variant="secondary"
            size="small"
            className="mt-1 self-start"
            onPress={() => saveFile(fileUrl)}
          />
        ) : null}
      </EntrySummary>
    </View>
  );
}

function RecommendationView({
  author,
  text,
  createdAt,
}: ProfileField['recommendations'][number]): ReactElement {
  return (
    <View className="gap-2">
      <Pressable
        role="link"
        onPress={() => openPath(appLinks.member(author.id))}
        className="min-h-11 flex-row items-center gap-3 active:opacity-70"
      >
        <Avatar name={author.displayName} url={author.photoUrl} size={40} />
        <View className="flex-1">
          <Text variant="strong">{author.displayName}</Text>
          <Text variant="caption">{[author.headline, formatDay(createdAt)].filter(Boolean).join(' · ')}</Text>
        </View>
      </Pressable>
      <Prose text={text} />
    </View>
  );
}

/** A field as it is read: each kind of entry that it has, then its recommendations. */
export function FieldView({ field }: { field: ProfileField }): ReactElement {
  return (
    <>
      {ENTRY_KINDS.map((kind) => {
        const entries = field.entries.filter((entry) => entry.kind === kind);
        if (entries.length === 0) return null;
        return (
          <Section key={kind} title={ENTRY_KIND_HEADINGS[kind]}>
            {kind === 'skill' ? (
              <ChipRow>
                {entries.map(({ id, title }) => (
                  <Chip key={id} label={title} />
                ))}
              </ChipRow>
            ) : (
              entries.map((entry) => <EntryView key={entry.id} entry={entry} />)
            )}
          </Section>
        );
      })}
      {field.recommendations.length > 0 && (
        <Section title="Recommendations">
          {field.recommendations.map((recommendation) => (
            <RecommendationView key={recommendation.id} {...recommendation} />
          ))}
        </Section>
      )}
    </>
  );
}
