import type { Decision } from '@rung/shared/applications';
import { counted } from '@rung/shared/core';
import type { ListedApplicant } from '@rung/shared/hiring';
import { appLinks } from '@rung/shared/links';
import type { Vacancy } from '@rung/shared/vacancies';
import { useState, type ReactElement } from 'react';
import { Button, PagedList, Screen, type EmptyCardProps } from '@/components/kit';
import { toastFailure } from '@/lib/api';
import { toast } from '@/lib/feedback';
import type { ApplicantList, ApplicantView } from '@/lib/hiring';
import {
  decide,
  stageOf,
  useExpectedStatus,
  useIdsAtStage,
  useVerdictOn,
  type Verdict,
} from '@/lib/hiring/decisions';
import { openPath } from '@/lib/navigation';
import { useKeys } from '@/lib/use-keys';
import { ApplicantCard } from './applicant-card';
import { filtersInUse } from './applicant-filter-sheet';
import { ApplicantListHeader } from './applicant-list-header';
import { DecisionButtons } from './decision-buttons';
import { DecisionSheet } from './decision-sheet';
import { KeyHints } from './key-hints';
import { SelectionCount } from './selection-count';

interface ApplicantListPaneProps {
  vacancy: Vacancy;
  list: ApplicantList;
  view: ApplicantView;
  onView: (view: ApplicantView) => void;
  openId: string | undefined;
  onOpen: (id: string) => void;
}

/** A selection never outlives its list, so that nobody is decided on unseen. */
function useSelection(view: ApplicantView): [string[], (ids: string[]) => void] {
  const key = JSON.stringify(view);
  const [selection, setSelection] = useState({ key, ids: [] as string[] });
  if (selection.key !== key) setSelection({ key, ids: [] });
  return [selection.ids, (ids) => setSelection({ key, ids })];
}

function emptyCardFor(vacancyId: string, view: ApplicantView, showAll: () => void): EmptyCardProps {
  const action = { label: 'Show everyone', onPress: showAll };
  if (view.q || filtersInUse(view) > 0)
    return {
      icon: 'search-outline',
      title: 'No applicants match',
      message: 'Try fewer words or filters.',
      action,
    };
  if (view.status === 'undecided') {
    return {
      icon: 'checkmark-done-outline',
      tone: 'success',
      title: 'Nothing left to decide',
      message: 'Every applicant has had an answer.',
      action,
    };
  }
  if (view.status)
    return {
      icon: 'people-outline',
      title: 'No shortlist yet',
      message: 'Applicants whom you shortlist will appear here, ready for an interview or an offer.',
      action,
    };
  return {
    icon: 'people-outline',
    title: 'No applicants yet',
    message: 'You will be told when someone applies. Until then, invite people who match.',
    action: { label: 'Find candidates', onPress: () => openPath(appLinks.matches(vacancyId)) },
  };
}

export function ApplicantListPane({
  vacancy,
  list,
  view,
  onView,
  openId,
  onOpen,
}: ApplicantListPaneProps): ReactElement {
  const expectedStatus = useExpectedStatus();
  const idsAtStage = useIdsAtStage(vacancy.id);
  const verdictOn = useVerdictOn(vacancy);
  const [chosen, setChosen] = useSelection(view);
  const [deciding, setDeciding] = useState<Verdict>();
  // The shortlist is only ticked in its own tab, so that a sweeping rejection cannot catch it.
  const stage = view.status === 'shortlisted' ? 'shortlisted' : 'undecided';

  async function selectAll(): Promise<void> {
    const ids = await idsAtStage(stage, view);
    setChosen(ids);
    if (ids.length === 0) toast('Nobody in this list is waiting for a decision.');
  }

  function decideOnChosen(status: Decision): void {
    const who = counted(chosen.length, 'applicant');
    setDeciding({
      vacancyId: vacancy.id,
      applicationIds: chosen,
      status,
      undecidedOnly: stage === 'undecided',
      who,
    });
  }

  function confirm(verdict: Verdict): void {
    setChosen([]);
    decide(verdict, () => setChosen(chosen));
  }

  function renderCard(application: ListedApplicant): ReactElement {
    const { id } = application;
    const status = expectedStatus(application);
    const isChosen = chosen.includes(id);
    const toggle = (): void => setChosen(isChosen ? chosen.filter((other) => other !== id) : [...chosen, id]);
    return (
      <ApplicantCard
        application={application}
        status={status}
        isOpen={id === openId}
        chosen={isChosen}
        onOpen={() => onOpen(id)}
        onChoose={stageOf(status) === stage ? toggle : undefined}
        onDecide={(decision, who) =>
          (decision === 'hired' ? setDeciding : decide)(verdictOn({ id, status, who }, decision))
        }
      />
    );
  }

  // With Shift, because the plain keys decide on the open review.
  useKeys(
    chosen.length > 0
      ? {
          R: () => decideOnChosen('rejected'),
          S: stage === 'undecided' ? () => decideOnChosen('shortlisted') : undefined,
        }
      : {},
  );

  const canSelect = list.items.some(({ status }) => stageOf(status) === stage);
  const selectAllButton = canSelect && (
    <Button
      label={view.status ? 'Select all' : 'Select all undecided'}
      variant="ghost"
      size="small"
      onPress={() => selectAll().catch(toastFailure)}
    />
  );
  const selectionBar = chosen.length > 0 && (
    <>
      <SelectionCount count={chosen.length} onClear={() => setChosen([])} />
      <DecisionButtons
        status={stage === 'undecided' ? 'viewed' : stage}
        who="the selected"
        prominent
        onDecide={decideOnChosen}
      />
      <KeyHints
        hints={stage === 'undecided' ? ['Shift R reject', 'Shift S shortlist'] : ['Shift R reject']}
      />
    </>
  );

  return (
    <Screen scroll={false} footer={selectionBar}>
      <PagedList
        list={list}
        keyOf={({ id }) => id}
        currentKey={openId}
        header={
          <ApplicantListHeader
            vacancy={vacancy}
            counts={list.firstPage?.counts}
            view={view}
            onView={onView}
            action={selectAllButton}
          />
        }
        renderItem={renderCard}
        empty={emptyCardFor(vacancy.id, view, () => onView({ sort: view.sort }))}
      />
      {deciding && (
        <DecisionSheet
          orgId={vacancy.orgId}
          verdict={deciding}
          onConfirm={confirm}
          onClose={() => setDeciding(undefined)}
        />
      )}
    </Screen>
  );
}
