import { describeCriteria } from '@rung/shared/jobs';
import { appLinks } from '@rung/shared/links';
import { commonestCurrency } from '@rung/shared/vacancies';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { FilterBar } from '@/components/jobs/filter-bar';
import { JobCard } from '@/components/jobs/job-card';
import { NoJobsCard } from '@/components/jobs/no-jobs-card';
import { SaveSearchButton } from '@/components/jobs/save-search-button';
import {
  Button,
  IconButton,
  ListDetail,
  PagedList,
  Screen,
  ScreenHeading,
  SectionHeading,
} from '@/components/kit';
import { SuggestedSection } from '@/components/jobs/suggested-section';
import { CorrectionNote } from '@/components/search/correction-note';
import { LiveSearchBox } from '@/components/search/live-search-box';
import { useJobChoices, useJobSearch, type JobsLink } from '@/lib/jobs';
import { go, openPath } from '@/lib/navigation';
import { useWide } from '@/lib/theme';
import JobDetailScreen from './job-detail-screen';

export default function JobsScreen(link: JobsLink): ReactElement {
  const [choices, change] = useJobChoices(link);
  const jobs = useJobSearch(choices);
  const wide = useWide();
  const [shownId, setShownId] = useState<string>();
  const { correctedQuery, filtersToDrop = [] } = jobs.firstPage ?? {};
  const isSearching = describeCriteria(choices) !== '';
  // A second press opens the job's own page, which also takes a keyboard past the endless list.
  const open = (vacancyId: string): void =>
    wide && vacancyId !== shownId ? setShownId(vacancyId) : go('JobDetail', { vacancyId });

  const controls = (
    <View className="gap-1.5 px-4 pt-3">
      <ScreenHeading
        title="Jobs"
        action={
          <View className="shrink flex-row items-center">
            <IconButton
              label="Job preferences"
              icon="options-outline"
              tone="accent"
              onPress={() => go('JobPreferences')}
            />
            <Button
              label="My Applications"
              icon="documents-outline"
              variant="ghost"
              size="small"
              className="-mr-3"
              onPress={() => openPath(appLinks.applications)}
            />
          </View>
        }
      />
      <LiveSearchBox
        label="Search jobs"
        placeholder="Title, skill, organization or place"
        value={choices.q ?? ''}
        onChange={(q) => change({ q, asTyped: undefined })}
      />
      <FilterBar choices={choices} usualCurrency={commonestCurrency(jobs.items)} onChange={change} />
    </View>
  );

  const header = isSearching ? (
    <>
      <SectionHeading
        title={choices.q && choices.sort !== 'newest' ? 'Best matches first' : 'Newest first'}
        action={<SaveSearchButton criteria={{ ...choices, q: correctedQuery ?? choices.q }} />}
      />
      {choices.q && correctedQuery ? (
        <CorrectionNote
          typed={choices.q}
          corrected={correctedQuery}
          onInsist={() => change({ asTyped: true })}
        />
      ) : null}
    </>
  ) : (
    <>
      <SuggestedSection selectedId={wide ? shownId : undefined} onOpen={open} />
      <SectionHeading title="Latest jobs" />
    </>
  );

  const list = (
    <>
      {controls}
      <PagedList
        // Another search starts at the top of its results.
        key={JSON.stringify(choices)}
        list={jobs}
        keyOf={(job) => job.id}
        header={<View className="-mt-3 gap-3">{header}</View>}
        renderItem={(job) => (
          <JobCard job={job} selected={wide && job.id === shownId} onPress={() => open(job.id)} />
        )}
        offlineTitle="Connect to search"
        width="full"
        empty={<NoJobsCard choices={choices} filtersToDrop={filtersToDrop} onChange={change} />}
      />
    </>
  );

  return (
    <Screen scroll={false}>
      <ListDetail
        list={list}
        detail={shownId && <JobDetailScreen key={shownId} vacancyId={shownId} />}
        placeholder={{
          icon: 'briefcase-outline',
          title: 'Choose a job',
          message: 'Its details appear here.',
        }}
      />
    </Screen>
  );
}
