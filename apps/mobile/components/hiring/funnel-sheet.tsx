import { counted } from '@rung/shared/core';
import type { VacancyFunnel } from '@rung/shared/hiring';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BarChart, type ChartPoint, Loaded, Sheet, StatTile, Text } from '@/components/kit';
import { useFunnel } from '@/lib/hiring';

function formatWait(hours: number): string {
  if (hours < 1) return 'Under 1 hour';
  return hours < 48 ? counted(Math.round(hours), 'hour') : counted(Math.round(hours / 24), 'day');
}

function stagesOf({ views, applications, shortlisted, hired }: VacancyFunnel): ChartPoint[] {
  return [
    { label: 'Views', value: views, tone: 'muted' },
    { label: 'Applications', value: applications },
    { label: 'Shortlisted', value: shortlisted, tone: 'info' },
    { label: 'Hired', value: hired, tone: 'success' },
  ];
}

export function FunnelSheet({
  vacancyId,
  onClose,
}: {
  vacancyId: string;
  onClose: () => void;
}): ReactElement {
  const read = useFunnel(vacancyId);
  return (
    <Sheet title="Funnel" onClose={onClose}>
      <Loaded read={read}>
        {(funnel) => (
          <>
            <BarChart label="From views to hires" points={stagesOf(funnel)} />
            <View className="flex-row flex-wrap gap-2">
              <StatTile label="Answered" value={`${funnel.replied} of ${funnel.applications}`} />
              <StatTile
                label="Median time to answer"
                value={funnel.medianReplyHours === null ? 'None yet' : formatWait(funnel.medianReplyHours)}
              />
            </View>
            <Text variant="caption">
              A member counts as one view a day. Your team and withdrawn applications are left out.
            </Text>
          </>
        )}
      </Loaded>
    </Sheet>
  );
}
