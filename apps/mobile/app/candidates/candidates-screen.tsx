import type { Candidate } from '@rung/shared/candidates';
import { INVITATIONS_PER_DAY } from '@rung/shared/invitations';
import { jobRoutes } from '@rung/shared/jobs';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Desk } from '@/components/candidates/candidate-rows';
import { ChosenActions } from '@/components/candidates/chosen-actions';
import { ListPane } from '@/components/candidates/list-pane';
import { MatchesPane } from '@/components/candidates/matches-pane';
import { SavedPane } from '@/components/candidates/saved-pane';
import { SearchPane } from '@/components/candidates/search-pane';
import { OpenedPane } from '@/components/hiring/opened-pane';
import { ListDetail, Screen, SegmentedTabs, Text } from '@/components/kit';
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
  const [chosen, setChosen] = useState<{ candidate: Candidate; against: Yardstick }[]>([]);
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

  function toggleChosen(candidate: Candidate, against: Yardstick): void {
    const others = chosen.filter((other) => other.candidate.userId !== candidate.userId);
    if (others.length < chosen.length) setChosen(others);
    else if (chosen.length < INVITATIONS_PER_DAY) setChosen([...chosen, { candidate, against }]);
    else toast(`You can select ${INVITATIONS_PER_DAY} candidates at a time.`);
  }

  const desk: Desk = {
    orgId,
    openedId: wide ? opened?.userId : undefined,
    chosenIds: chosen.map(({ candidate }) => candidate.userId),
    open: (link) => (wide ? setOpened(link) : go('Candidate', link)),
    toggleChosen,
  };

  const actions = chosen.length > 0 && (
    <ChosenActions
      candidates={chosen.map(({ candidate }) => candidate)}
      orgId={orgId}
      vacancyId={chosen.findLast(({ against }) => against.vacancyId)?.against.vacancyId}
      onClear={() => setChosen([])}
    />
  );
  const list = (
    <Screen scroll={false} footer={actions}>
      <View className="gap-2 px-4 pt-3">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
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
    </Screen>
  );

  return (
    <Screen scroll={false}>
      <ListDetail
        list={list}
        detail={
          opened && (
            <OpenedPane opening={opened}>
              <CandidateScreen key={opened.userId} {...opened} />
            </OpenedPane>
          )
        }
        placeholder={{
          icon: 'person-outline',
          title: 'Choose a candidate',
          message:
            "Why they match, their experience and your team's notes will appear here. Tick several to invite or compare them.",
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
