import { describeCriteria, type SavedSearch } from '@rung/shared/jobs';
import type { ReactElement } from 'react';
import { JobCard } from '@/components/jobs/job-card';
import { AlertsSwitch } from '@/components/jobs/saved-search-card';
import { Button, Card, Loaded, PagedList, Screen, ScreenHeading, SectionHeading } from '@/components/kit';
import { isFinal } from '@/lib/api';
import { useJobSearch, useSavedSearch, writeJobsLink } from '@/lib/jobs';
import { go } from '@/lib/navigation';

function Matches({ search }: { search: SavedSearch }): ReactElement {
  const jobs = useJobSearch({ ...search.criteria, sort: 'newest', asTyped: true });
  const refine = (): void => go('Jobs', writeJobsLink(search.criteria));
  return (
    <PagedList
      list={jobs}
      keyOf={(job) => job.id}
      renderItem={(job) => <JobCard job={job} />}
      offlineTitle="Connect to search"
      header={
        <>
          <ScreenHeading
            eyebrow="Saved search"
            title={describeCriteria(search.criteria)}
            action={
              <Button
                label="Refine"
                icon="options-outline"
                variant="secondary"
                size="small"
                onPress={refine}
              />
            }
          />
          <Card flush className="px-4 py-1">
            <AlertsSwitch search={search} />
          </Card>
          <SectionHeading title="Newest first" />
        </>
      }
      empty={{
        icon: 'search-outline',
        title: 'No open jobs match',
        message: search.alerts
          ? 'You will be told when one does.'
          : 'Turn on alerts to be told when one does.',
      }}
    />
  );
}

export default function SavedSearchScreen({ searchId }: { searchId: string }): ReactElement {
  const search = useSavedSearch(searchId);
  return (
    <Screen scroll={!search.data || isFinal(search.error)}>
      <Loaded read={search}>{(loaded) => <Matches search={loaded} />}</Loaded>
    </Screen>
  );
}
