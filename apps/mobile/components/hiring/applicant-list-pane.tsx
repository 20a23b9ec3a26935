import type { Decision } from '@rung/shared/applications';
import { counted } from '@rung/shared/core';
import { IN_PLAY } from '@rung/shared/hiring';
import { appLinks } from '@rung/shared/links';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, IconButton, PagedList, Screen, Text, type EmptyCardProps } from '@/components/kit';
import { toastFailure } from '@/lib/api';
import { toast } from '@/lib/feedback';
import { readMatchingIds, type ApplicantList, type ApplicantView } from '@/lib/hiring';
import { decide, useExpectedStatus, type Verdict } from '@/lib/hiring/decisions';
import { openPath } from '@/lib/navigation';
import { ApplicantCard } from './applicant-card';
import { filtersInUse } from './applicant-filter-sheet';
import { ApplicantListHeader } from './applicant-list-header';
import { DecisionButtons } from './decision-buttons';
import { DecisionSheet } from './decision-sheet';

interface ApplicantListPaneProps {
  vacancyId: string;
  list: ApplicantList;
  view: ApplicantView;
  onView: (view: ApplicantView) => void;
  openId: string | undefined;
  onOpen: (id: string) => void;
}

function emptyCardFor(view: ApplicantView, showAll: () => void): EmptyCardProps {
  const action = { label: 'Show everyone', onPress: showAll };
  if (view.q || filtersInUse(view) > 0)
    return {
      icon: 'search-outline',
      title: 'Nobody matches',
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
      title: `Nobody is ${view.status}`,
      message: 'The other tabs hold the rest.',
      action,
    };
  return {
    icon: 'people-outline',
    title: 'No applicants yet',
    message: 'You will be told when someone applies. Until then, invite people who match.',
    action: { label: 'Find candidates', onPress: () => openPath(appLinks.candidates) },
  };
}

export function ApplicantListPane({
  vacancyId,
  list,
  view,
  onView,
  openId,
  onOpen,
}: ApplicantListPaneProps): ReactElement {
  const expectedStatus = useExpectedStatus();
  const [chosen, setChosen] = useState<string[]>([]);
  const [deciding, setDeciding] = useState<Decision>();
  const who = counted(chosen.length, 'applicant');
  const stage = view.status === 'shortlisted' ? 'shortlisted' : 'viewed';

  // A selection never outlives its list, so that nobody is decided on unseen.
  function changeView(next: ApplicantView): void {
    setChosen([]);
    onView(next);
  }

  /** From All, it leaves out the shortlist, which a sweeping rejection must not catch. */
  async function selectAll(): Promise<void> {
    const status = IN_PLAY.find((inPlay) => inPlay === view.status) ?? 'undecided';
    const ids = await readMatchingIds(vacancyId, { ...view, status });
    const unsettled = ids.filter((id) => expectedStatus({ id, status: stage }) === stage);
    setChosen(unsettled);
    if (unsettled.length === 0) toast('Nobody in this list is waiting for a decision.');
  }
  const onSelectAll = (): Promise<void> => selectAll().catch(toastFailure);

  function confirm(verdict: Verdict): void {
    setChosen([]);
    decide(verdict, () => setChosen(verdict.applicationIds));
  }

  const selectionBar = chosen.length > 0 && (
    <>
      <View className="-my-1 w-full flex-row items-center">
        <Text variant="strong" className="flex-1">
          {chosen.length.toLocaleString('en-US')} selected
        </Text>
        <Button
          label={stage === 'shortlisted' ? 'Select all' : 'Select all undecided'}
          variant="ghost"
          size="small"
          onPress={onSelectAll}
        />
        <IconButton label="Clear the selection" icon="close" onPress={() => setChosen([])} />
      </View>
      <DecisionButtons status={stage} who="the selected" prominent onDecide={setDeciding} />
    </>
  );

  return (
    <Screen scroll={false} footer={selectionBar}>
      <PagedList
        list={list}
        keyOf={({ id }) => id}
        header={
          <ApplicantListHeader
            vacancyId={vacancyId}
            counts={list.firstPage?.counts}
            view={view}
            onView={changeView}
            onSelectAll={onSelectAll}
          />
        }
        renderItem={(application) => {
          const { id } = application;
          return (
            <ApplicantCard
              application={application}
              status={expectedStatus(application)}
              isOpen={id === openId}
              chosen={chosen.includes(id)}
              onOpen={() => onOpen(id)}
              onChoose={() =>
                setChosen(chosen.includes(id) ? chosen.filter((other) => other !== id) : [...chosen, id])
              }
            />
          );
        }}
        empty={emptyCardFor(view, () => changeView({ sort: view.sort }))}
      />
      {deciding && (
        <DecisionSheet
          verdict={{ vacancyId, applicationIds: chosen, status: deciding, who }}
          onConfirm={confirm}
          onClose={() => setDeciding(undefined)}
        />
      )}
    </Screen>
  );
}
