import { appLinks } from '@rung/shared/links';
import type { ReactElement } from 'react';
import { Banner, Button, SectionHeading, Skeleton } from '@/components/kit';
import { useSuggestedJobs, useSuggestionField } from '@/lib/jobs';
import { go, openPath } from '@/lib/navigation';
import { SuggestedJobCard } from './suggested-job-card';

const MOST_SHOWN = 3;

interface SuggestedSectionProps {
  selectedId?: string;
  onOpen: (vacancyId: string) => void;
}

/** The best few suggestions, at the top of Jobs. If they cannot be read, the list below says why. */
export function SuggestedSection({ selectedId, onOpen }: SuggestedSectionProps): ReactElement | null {
  const { items, firstPage, isFetching } = useSuggestedJobs();
  const [field] = useSuggestionField();
  if (!firstPage && !isFetching) return null;
  const seeAll = (items.length > MOST_SHOWN || field !== undefined) && (
    <Button
      label="See all"
      spokenLabel="See all suggested jobs"
      variant="ghost"
      size="small"
      className="-my-2.5 -mr-3"
      onPress={() => go('SuggestedJobs')}
    />
  );
  return (
    <>
      <SectionHeading title={field ? `Suggested in ${field.name}` : 'Suggested for you'} action={seeAll} />
      {!firstPage && <Skeleton rows={MOST_SHOWN} />}
      {items.slice(0, MOST_SHOWN).map((job) => (
        <SuggestedJobCard
          key={job.id}
          job={job}
          selected={job.id === selectedId}
          onPress={() => onOpen(job.id)}
        />
      ))}
      {firstPage && items.length === 0 && (
        <Banner
          icon="sparkles"
          message="No open job is near your fields, interests and preferences just now."
          action={{ label: 'Job preferences', onPress: () => openPath(appLinks.preferences) }}
        />
      )}
    </>
  );
}
