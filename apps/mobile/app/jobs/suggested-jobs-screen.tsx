import { appLinks } from '@rung/shared/links';
import type { ReactElement } from 'react';
import { SuggestedJobCard } from '@/components/jobs/suggested-job-card';
import { SuggestionFieldChoice } from '@/components/jobs/suggestion-field-choice';
import { IconButton, PagedList, Screen, ScreenHeading } from '@/components/kit';
import { useSuggestedJobs } from '@/lib/jobs';
import { go, openPath } from '@/lib/navigation';

export default function SuggestedJobsScreen(): ReactElement {
  const tune = (
    <IconButton
      label="Job preferences"
      icon="options-outline"
      tone="accent"
      onPress={() => openPath(appLinks.preferences)}
    />
  );
  return (
    <Screen scroll={false}>
      <PagedList
        list={useSuggestedJobs()}
        keyOf={(job) => job.id}
        header={
          <>
            <ScreenHeading eyebrow="Jobs" title="Suggested for you" action={tune} />
            <SuggestionFieldChoice />
          </>
        }
        renderItem={(job) => <SuggestedJobCard job={job} />}
        empty={{
          icon: 'sparkles-outline',
          title: 'Nothing to suggest just now',
          message: 'Add a field or an interest to your profile, or look through all the jobs.',
          action: { label: 'All jobs', onPress: () => go('Jobs') },
        }}
      />
    </Screen>
  );
}
