import { counted, formatCalendarDate } from '@rung/shared/core';
import {
  PRESENCE_MEASURE_LABELS,
  PRESENCE_MEASURES,
  type PresenceFigures,
  type PresenceMeasure,
  type PresenceSeries,
} from '@rung/shared/presence';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { go } from '@/lib/navigation';
import { Banner, Card, IconRow, LineChart, SectionHeading, Text, useTileWidth } from '../kit';
import { openingOf } from '../posts/opening';

const MEANINGS: Record<PresenceMeasure, string> = {
  followers: 'Everyone who follows you now, by the day they began.',
  profileViews: 'Members who opened your profile, each once a day.',
  searchAppearances: "Employers who had you in a search or among a job's matches, each once a day.",
  postViews: 'Members who were shown one of your posts, each once a day for each post.',
  reactions: 'Members who liked or commented, each once a day for each post.',
};

interface MeasureTileProps {
  label: string;
  series: PresenceSeries;
  selected: boolean;
  onPress: () => void;
}

function MeasureTile({
  label,
  series: { total, earlier },
  selected,
  onPress,
}: MeasureTileProps): ReactElement {
  const [figure, gap] = [total, Math.abs(total - earlier)].map((count) => count.toLocaleString('en-US'));
  const change = total === earlier ? 'No change' : `${total > earlier ? 'Up' : 'Down'} ${gap}`;
  return (
    <Card
      flush
      selected={selected}
      className={`flex-1 ${useTileWidth()}`}
      label={`${label}: ${figure}, ${change}`}
      onPress={onPress}
    >
      <View className={`grow gap-0.5 p-3 ${selected ? 'bg-accent/5' : ''}`}>
        <Text variant="title">{figure}</Text>
        <Text variant="small" className="grow">
          {label}
        </Text>
        {total + earlier > 0 && (
          <Text variant="small" weight="bold" tone={total > earlier ? 'success' : 'muted'}>
            {change}
          </Text>
        )}
      </View>
    </Card>
  );
}

export function FiguresPanel({ figures: { days, measures } }: { figures: PresenceFigures }): ReactElement {
  const [shown, setShown] = useState<PresenceMeasure>('followers');
  const points = days.map((day, place) => ({
    label: formatCalendarDate(day).replace(/ \d{4}$/, ''),
    value: measures[shown].values[place] ?? 0,
  }));
  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        {PRESENCE_MEASURES.map((measure) => (
          <MeasureTile
            key={measure}
            label={PRESENCE_MEASURE_LABELS[measure]}
            series={measures[measure]}
            selected={measure === shown}
            onPress={() => setShown(measure)}
          />
        ))}
      </View>
      <Card>
        <Text variant="heading" level={2}>
          {PRESENCE_MEASURE_LABELS[shown]}
        </Text>
        {measures[shown].total > 0 ? (
          <LineChart label={PRESENCE_MEASURE_LABELS[shown]} points={points} />
        ) : (
          <Text tone="muted">
            None yet in these {days.length} days. A full profile and a post are the quickest start.
          </Text>
        )}
        <Text variant="caption">
          {MEANINGS[shown]} Changes compare with the {days.length} days before. Nobody is told who looked.
        </Text>
      </Card>
    </>
  );
}

export function BestPosts({ posts }: { posts: PresenceFigures['bestPosts'] }): ReactElement {
  return (
    <View className="gap-2">
      <SectionHeading title="Best posts" />
      {posts.length === 0 ? (
        <Banner
          icon="create"
          message="The posts that people read and react to most will appear here."
          action={{ label: 'Write a post', onPress: () => go('Composer') }}
        />
      ) : (
        <Card flush>
          {posts.map(({ id, text, views, reactions }) => (
            <IconRow
              key={id}
              icon="trending-up"
              label={openingOf(text)}
              detail={`${counted(views, 'view')} · ${counted(reactions, 'reaction')}`}
              onPress={() => go('Post', { postId: id })}
            />
          ))}
        </Card>
      )}
    </View>
  );
}
