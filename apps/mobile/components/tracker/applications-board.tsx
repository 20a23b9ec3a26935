import {
  APPLIED_GROUPS,
  isLive,
  LIVE_STATUSES,
  OPPORTUNITY_STATUS_LABELS,
  type OpportunityCounts,
  type OpportunityFilter,
  type OpportunityStatus,
} from '@rung/shared/opportunities';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useWide } from '@/lib/theme';
import { OpportunityGroup } from './opportunity-group';

interface ApplicationsBoardProps {
  sizes: OpportunityCounts['groups'];
  filter: OpportunityFilter;
  /** The group that a phone shows above the others. */
  first?: OpportunityStatus;
}

/** Applications by status: stacked on a phone, and when wide a column for each live status and one for outcomes. */
export function ApplicationsBoard({ sizes, filter, first }: ApplicationsBoardProps): ReactElement {
  const wide = useWide();
  const filled = APPLIED_GROUPS.filter((group) => sizes[group] > 0);
  const draw = (group: OpportunityStatus): ReactElement => (
    <OpportunityGroup
      key={group}
      title={OPPORTUNITY_STATUS_LABELS[group]}
      group={group}
      size={sizes[group]}
      filter={filter}
      layout={wide ? 'column' : 'stack'}
    />
  );
  if (!wide)
    return <>{[...filled].sort((one, other) => Number(other === first) - Number(one === first)).map(draw)}</>;

  const outcomes = filled.filter((group) => !isLive(group));
  const columns: OpportunityStatus[][] = [
    ...LIVE_STATUSES.map((group) => [group]),
    outcomes.length > 0 ? outcomes : ['hired'],
  ];
  return (
    <View className="flex-row items-start gap-3">
      {columns.map((groups, place) => (
        <View key={place} className="min-w-0 flex-1 gap-4">
          {groups.map(draw)}
        </View>
      ))}
    </View>
  );
}
