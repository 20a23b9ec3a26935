import { timelineOf, type OpportunityDetail } from '@rung/shared/opportunities';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { STATUS_TONES, Text, TONE_FILLS } from '@/components/kit';
import { formatDay } from '@/lib/time';
import { undoLast } from '@/lib/tracker';
import { RecordSection } from './record-section';

export function TimelineSection({ job }: { job: OpportunityDetail }): ReactElement {
  const events = timelineOf(job, new Date());
  return (
    <RecordSection
      title="Timeline"
      action={
        job.undoable !== null && {
          label: `Undo last ${job.undoable}`,
          icon: 'arrow-undo-outline',
          onPress: () => undoLast(job.id),
        }
      }
    >
      <View role="list">
        {events.map(({ at, text, status }, place) => (
          <View key={place} role="listitem" className="flex-row gap-3">
            <View className="items-center pt-1.5">
              <View className={`h-2.5 w-2.5 rounded-full ${TONE_FILLS[STATUS_TONES[status]]}`} />
              {place < events.length - 1 && <View className="-mb-1 mt-0.5 w-px flex-1 bg-line" />}
            </View>
            <Text
              tone={place === 0 ? 'heading' : 'body'}
              weight={place === 0 ? 'semibold' : 'regular'}
              className="flex-1 pb-2.5"
            >
              {text}
            </Text>
            <Text variant="caption" className="pt-0.5">
              {formatDay(at)}
            </Text>
          </View>
        ))}
      </View>
    </RecordSection>
  );
}
