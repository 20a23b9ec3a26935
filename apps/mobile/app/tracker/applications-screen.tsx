import {
  APPLIED_GROUPS,
  OPPORTUNITY_STATUS_LABELS,
  opportunityRoutes,
  type OpportunityCounts,
  type OpportunityFilter,
} from '@rung/shared/opportunities';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  Banner,
  EmptyCard,
  Loaded,
  Screen,
  SearchBox,
  SegmentedTabs,
  type EmptyCardProps,
} from '@/components/kit';
import { ApplicationsBoard } from '@/components/tracker/applications-board';
import { NextUpList } from '@/components/tracker/next-up-list';
import { OpportunityGroup } from '@/components/tracker/opportunity-group';
import { TrackerFilters, type Narrowing } from '@/components/tracker/tracker-filters';
import { TrackerTools } from '@/components/tracker/tracker-tools';
import { useWaiting, WaitingCards } from '@/components/tracker/waiting-cards';
import { invalidate, useRead } from '@/lib/api';
import { useApplicationsSent } from '@/lib/jobs';
import { go, setScreenParams } from '@/lib/navigation';
import { useWide } from '@/lib/theme';
import { TRACKER_PATHS } from '@/lib/tracker';
import { useDebounced } from '@/lib/use-debounced';

type Tab = 'applied' | 'saved' | 'archived';

const findJobs = { label: 'Find jobs', onPress: (): void => go('Jobs') };
const EMPTY: Record<Tab, EmptyCardProps> = {
  applied: {
    icon: 'documents-outline',
    title: 'No applications yet',
    message: 'Apply here and follow what the employer does, or add a job that you found elsewhere.',
    action: findJobs,
  },
  saved: {
    icon: 'bookmark-outline',
    title: 'No saved jobs',
    message: 'Save a job to come back to it. You will see it in Next up before it closes.',
    action: findJobs,
  },
  archived: {
    icon: 'archive-outline',
    title: 'Nothing archived',
    message: 'Archiving tidies a job away. The employer is never told.',
  },
};

function sizeOf(tab: Tab, { groups }: OpportunityCounts): number {
  const applied = APPLIED_GROUPS.reduce((sum, group) => sum + groups[group], 0);
  return { applied, saved: groups.saved, archived: applied + groups.saved }[tab];
}

function Applications({ tab: linkedTab, justSent }: { tab?: string; justSent: boolean }): ReactElement {
  const tab: Tab = linkedTab === 'saved' || linkedTab === 'archived' ? linkedTab : 'applied';
  const wide = useWide();
  const [typed, setTyped] = useState('');
  const [narrowing, setNarrowing] = useState<Narrowing>({});
  const q = useDebounced(typed.trim());
  const { group: chosenGroup, ...marks } = narrowing;
  const group = tab === 'applied' ? chosenGroup : undefined;
  const filter: OpportunityFilter = { ...marks, q, archived: tab === 'archived' };
  const isNarrowed = Boolean(q || marks.starred || marks.tag || group);

  const totals = useRead(opportunityRoutes.counts, { query: { archived: false } }).data;
  const matches = useRead(opportunityRoutes.counts, { query: filter }, { keepPrevious: true });
  const waiting = useWaiting(tab);
  const tracksNothing = totals && sizeOf('archived', totals) + totals.archived === 0;

  function clear(): void {
    setTyped('');
    setNarrowing({});
  }

  function list(counts: OpportunityCounts): ReactElement | null {
    const size = group ? counts.groups[group] : sizeOf(tab, counts);
    if (size === 0 && isNarrowed)
      return (
        <EmptyCard
          icon="search-outline"
          title="No jobs match"
          message="Search covers titles, organizations, places, tags and your notes."
          action={{ label: 'Clear the search', onPress: clear }}
        />
      );
    if (size === 0) return waiting.length > 0 ? null : <EmptyCard {...EMPTY[tab]} />;
    if (tab === 'applied' && !group)
      return (
        <ApplicationsBoard sizes={counts.groups} filter={filter} first={justSent ? 'submitted' : undefined} />
      );
    const only = tab === 'saved' ? tab : group;
    return (
      <OpportunityGroup
        key={only}
        title={only ? OPPORTUNITY_STATUS_LABELS[only] : 'Archived'}
        group={only}
        size={size}
        filter={filter}
        layout={wide ? 'grid' : 'stack'}
      />
    );
  }

  return (
    <Screen
      title="My Applications"
      action={<TrackerTools />}
      width="wide"
      onRefresh={() => invalidate(TRACKER_PATHS)}
    >
      <WaitingCards items={waiting} />
      <NextUpList side="applicant" shown={wide ? 4 : 2} twoColumns={wide} />
      {totals && totals.offers > 1 && !wide && (
        <Banner
          icon="gift"
          tone="success"
          message={`You have ${totals.offers} offers.`}
          action={{ label: 'Compare', onPress: () => go('CompareOffers') }}
        />
      )}
      <View className="gap-2">
        <View className={wide ? 'flex-row items-center gap-3' : 'gap-2'}>
          <View className={wide ? 'flex-1' : ''}>
            <SegmentedTabs<Tab>
              label="Which jobs"
              value={tab}
              onChange={(next) => setScreenParams({ tab: next === 'applied' ? undefined : next })}
              options={[
                { value: 'applied', label: 'Applied', count: totals && sizeOf('applied', totals) },
                { value: 'saved', label: 'Saved', count: totals?.groups.saved },
                { value: 'archived', label: 'Archived', count: totals?.archived },
              ]}
            />
          </View>
          {!tracksNothing && (
            <View className={wide ? 'flex-1' : ''}>
              <SearchBox label="Search your jobs" value={typed} onChange={setTyped} />
            </View>
          )}
        </View>
        {matches.data && !tracksNothing && (
          <TrackerFilters
            counts={matches.data}
            withGroups={tab === 'applied'}
            value={narrowing}
            onChange={setNarrowing}
          />
        )}
      </View>
      <Loaded read={matches}>{list}</Loaded>
      {tracksNothing && (
        <Banner
          icon="cloud-upload-outline"
          title="Already keeping a list?"
          message="Bring your spreadsheet, another tracker's export or your LinkedIn archive."
          action={{ label: 'Import', onPress: () => go('ImportApplications') }}
        />
      )}
    </Screen>
  );
}

/** A new application starts the screen afresh, so that no earlier search or scroll hides it. */
export default function ApplicationsScreen({ tab }: { tab?: string }): ReactElement {
  const sent = useApplicationsSent();
  return <Applications key={sent} tab={tab} justSent={sent > 0} />;
}
