import {
  APPLIED_GROUPS,
  OPPORTUNITY_STATUS_LABELS,
  type OpportunityCounts,
  type OpportunityStatus,
} from '@rung/shared/opportunities';
import type { ReactElement } from 'react';
import { ChipRow, ChoiceChip } from '@/components/kit';

export interface Narrowing {
  starred?: true;
  tag?: string;
  group?: OpportunityStatus;
}

interface TrackerFiltersProps {
  counts: OpportunityCounts;
  withGroups: boolean;
  value: Narrowing;
  onChange: (narrowing: Narrowing) => void;
}

export function TrackerFilters({ counts, withGroups, value, onChange }: TrackerFiltersProps): ReactElement {
  const toggle = <Name extends keyof Narrowing>(
    name: Name,
    choice: Narrowing[Name],
  ): { selected: boolean; onPress: () => void } => ({
    selected: value[name] === choice,
    onPress: () => onChange({ ...value, [name]: value[name] === choice ? undefined : choice }),
  });
  const groups = withGroups
    ? APPLIED_GROUPS.filter((group) => counts.groups[group] > 0 || group === value.group)
    : [];
  return (
    <ChipRow scroll>
      <ChoiceChip role="checkbox" label="Starred" icon="star-outline" {...toggle('starred', true)} />
      {groups.map((group) => (
        <ChoiceChip
          key={group}
          role="checkbox"
          label={`${OPPORTUNITY_STATUS_LABELS[group]} ${counts.groups[group]}`}
          {...toggle('group', group)}
        />
      ))}
      {counts.tags.map((tag) => (
        <ChoiceChip
          key={`tag ${tag}`}
          role="checkbox"
          label={tag}
          icon="pricetag-outline"
          {...toggle('tag', tag)}
        />
      ))}
    </ChipRow>
  );
}
