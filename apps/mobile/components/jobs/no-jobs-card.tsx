import { activeFilters, type JobFilter } from '@rung/shared/jobs';
import type { ReactElement } from 'react';
import { EmptyCard } from '@/components/kit';
import type { JobChoices } from '@/lib/jobs';
import { NO_FILTERS } from './filter-sheet';

interface NoJobsCardProps {
  choices: JobChoices;
  filtersToDrop: JobFilter[];
  onChange: (changes: JobChoices) => void;
}

/** Says what stands in the way of results, and offers to remove it. */
export function NoJobsCard({ choices, filtersToDrop, onChange }: NoJobsCardProps): ReactElement {
  const filters = activeFilters(choices);
  const helpful = filters.filter(({ filter }) => filtersToDrop.includes(filter));
  const easiest = helpful.at(-1);
  const nothing = { icon: 'search-outline', title: 'No jobs match' } as const;

  if (easiest)
    return (
      <EmptyCard
        {...nothing}
        message={`There are some if you drop ${helpful.map(({ label }) => `“${label}”`).join(' or ')}.`}
        action={{
          label: `Drop “${easiest.label}”`,
          onPress: () => onChange({ [easiest.filter]: undefined }),
        }}
      />
    );
  if (filters.length > 1)
    return (
      <EmptyCard
        {...nothing}
        message="Dropping one filter is not enough. Clear them all, or try other words."
        action={{ label: 'Clear filters', onPress: () => onChange(NO_FILTERS) }}
      />
    );
  if (choices.q)
    return (
      <EmptyCard {...nothing} message="Try fewer or other words, or save this search to hear of new jobs." />
    );
  return (
    <EmptyCard
      icon="briefcase-outline"
      title="No open jobs yet"
      message="Jobs will appear here as soon as they are published. Save a search to be told."
    />
  );
}
