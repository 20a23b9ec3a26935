import type { ReactElement } from 'react';
import { SavedSearchCard } from '@/components/jobs/saved-search-card';
import { PagedList, Screen, ScreenHeading } from '@/components/kit';
import { useSavedSearches } from '@/lib/jobs';
import { go } from '@/lib/navigation';

export default function SavedSearchesScreen(): ReactElement {
  return (
    <Screen scroll={false}>
      <PagedList
        list={useSavedSearches()}
        keyOf={(search) => search.id}
        header={
          <ScreenHeading
            eyebrow="Job alerts"
            title="Saved searches"
            subtitle="You hear of each new match once, and of each search at most once a day."
          />
        }
        renderItem={(search) => <SavedSearchCard search={search} />}
        empty={{
          icon: 'notifications-outline',
          title: 'No saved searches',
          message: 'Search for jobs, then choose “Save search” above the results.',
          action: { label: 'Find jobs', onPress: () => go('Jobs') },
        }}
      />
    </Screen>
  );
}
