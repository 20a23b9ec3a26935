import { type Candidate, MAX_COMPARED } from '@rung/shared/candidates';
import { jobRoutes } from '@rung/shared/jobs';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Desk } from '@/components/candidates/candidate-rows';
import { ListPane } from '@/components/candidates/list-pane';
import { MatchesPane } from '@/components/candidates/matches-pane';
import { SavedPane } from '@/components/candidates/saved-pane';
import { SearchPane } from '@/components/candidates/search-pane';
import { Button, ListDetail, Screen, SegmentedTabs, Text } from '@/components/kit';
import { AsOrganization } from '@/components/organizations/as-organization';
import { OrganizationSwitcher } from '@/components/organizations/organization-switcher';
import { useRead } from '@/lib/api';
import { useSavedCandidateSearch, type CandidateLink, type Yardstick } from '@/lib/candidates';
import { toast } from '@/lib/feedback';
import { go, setScreenParams } from '@/lib/navigation';
import { switchOrganization } from '@/lib/organizations';
import { useWide } from '@/lib/theme';
import CandidateScreen from './candidate-screen';

const VIEWS = [
  { value: 'matches', label: 'Matches' },
  { value: 'search', label: 'Search' },
  { value: 'saved', label: 'Saved' },
] as const;

interface CandidatesLink {
  view?: string;
  vacancyId?: string;
  searchId?: string;
  listId?: string;
}

const NO_LINK = { view: undefined, vacancyId: undefined, searchId: undefined, listId: undefined };

function show(link: CandidatesLink): void {
  setScreenParams({ ...NO_LINK, ...link });
}

function CandidateDesk({
  orgId,
  vacancyId,
  searchId,
  listId,
  view: named,
}: CandidatesLink & { orgId: string }): ReactElement {
  const wide = useWide();
  const saved = useSavedCandidateSearch(searchId).data;
  const [opened, setOpened] = useState<CandidateLink>();
  const [compared, setCompared] = useState<CandidateLink[]>([]);
  const view = searchId
    ? 'search'
    : listId
      ? 'saved'
      : (VIEWS.find(({ value }) => value === named)?.value ?? 'matches');
  const pane = [view, vacancyId, listId].join();
  const [shownPane, setShownPane] = useState(pane);
  if (pane !== shownPane) {
    setShownPane(pane);
    setOpened(undefined);
  }

  function toggleCompared({ userId, fieldId }: Candidate, yardstick: Yardstick): void {
    const others = compared.filter((link) => link.userId !== userId);
    if (others.length < compared.length) setCompared(others);
    else if (compared.length < MAX_COMPARED) setCompared([...compared, { ...yardstick, userId, fieldId }]);
    else toast(`You can compare ${MAX_COMPARED} candidates at a time.`);
  }

  function compare(): void {
    const people = compared.map(({ userId, fieldId }) => `${userId}.${fieldId}`).join();
    go('CompareCandidates', { orgId, people, vacancyId: compared.find((link) => link.vacancyId)?.vacancyId });
  }

  const desk: Desk = {
    orgId,
    openedId: wide ? opened?.userId : undefined,
    comparedIds: compared.map(({ userId }) => userId),
    open: (link) => (wide ? setOpened(link) : go('Candidate', link)),
    toggleCompared,
  };

  const list = (
    <>
      <View className="gap-2 px-4 pt-3">
        <View className="flex-row items-center justify-between gap-3">
          <Text variant="title" level={1}>
            Candidates
          </Text>
          <OrganizationSwitcher />
        </View>
        <SegmentedTabs
          label="Ways to find candidates"
          options={VIEWS}
          value={view}
          onChange={(next) => show({ view: next, vacancyId })}
        />
      </View>
      {view === 'matches' && (
        <MatchesPane desk={desk} vacancyId={vacancyId} onChoose={(id) => show({ vacancyId: id })} />
      )}
      {view === 'search' && <SearchPane key={saved?.id} desk={desk} initial={saved?.criteria} />}
      {view === 'saved' && listId && <ListPane desk={desk} listId={listId} onLeave={() => show({ view })} />}
      {view === 'saved' && !listId && <SavedPane orgId={orgId} onOpen={show} />}
      {compared.length > 0 && (
        <View className="flex-row gap-2 border-t border-line bg-card px-4 py-2">
          <Button label="Clear" variant="secondary" size="small" onPress={() => setCompared([])} />
          <Button
            label={compared.length > 1 ? `Compare ${compared.length}` : 'Pick another to compare'}
            size="small"
            className="flex-1"
            disabled={compared.length < 2}
            onPress={compare}
          />
        </View>
      )}
    </>
  );

  return (
    <Screen scroll={false}>
      <ListDetail
        list={list}
        detail={opened && <CandidateScreen key={opened.userId} {...opened} />}
        placeholder={{
          icon: 'person-outline',
          title: 'Choose a candidate',
          message: "Why they match, their experience and your team's notes appear here.",
        }}
      />
    </Screen>
  );
}

export default function CandidatesScreen(link: CandidatesLink): ReactElement {
  const { vacancyId = '', searchId } = link;
  const vacancy = useRead(
    jobRoutes.detail,
    { params: { id: vacancyId } },
    { enabled: vacancyId !== '' },
  ).data;
  const linkedOrgId = useSavedCandidateSearch(searchId).data?.orgId ?? vacancy?.orgId;
  useEffect(() => {
    if (linkedOrgId) switchOrganization(linkedOrgId);
  }, [linkedOrgId]);
  return (
    <AsOrganization title="Candidates">{({ id }) => <CandidateDesk {...link} orgId={id} />}</AsOrganization>
  );
}
