import { APPLICATION_STATUSES } from '@rung/shared/applications';
import { counted } from '@rung/shared/core';
import {
  APPLICANT_ORDER_LABELS,
  APPLICANT_ORDERS,
  countOf,
  type StatusCounts,
  UNDECIDED,
} from '@rung/shared/hiring';
import { appLinks } from '@rung/shared/links';
import type { Vacancy } from '@rung/shared/vacancies';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { ChipRow, ChoiceChip, IconButton, ScreenHeading, SegmentedTabs, Text } from '@/components/kit';
import { LiveSearchBox } from '@/components/search/live-search-box';
import { showActions } from '@/lib/feedback';
import { exportApplicants, type ApplicantView } from '@/lib/hiring';
import { useNamesHidden } from '@/lib/hiring/hidden-names';
import { go, openPath } from '@/lib/navigation';
import { ApplicantFilterSheet, filtersInUse } from './applicant-filter-sheet';
import { AutoRepliesSheet } from './auto-replies';
import { CloseVacancySheet } from './close-vacancy-sheet';
import { FunnelSheet } from './funnel-sheet';
import { HideNamesSwitch } from './hide-names-switch';

const TABS = [
  { value: 'all', label: 'All', statuses: APPLICATION_STATUSES },
  { value: 'undecided', label: 'To decide', statuses: UNDECIDED },
  { value: 'shortlisted', label: 'Shortlisted', statuses: ['shortlisted'] },
] as const;

interface ApplicantListHeaderProps {
  vacancy: Vacancy;
  counts: StatusCounts | undefined;
  view: ApplicantView;
  onView: (view: ApplicantView) => void;
  /** Under the filters, beside the number of applicants shown. */
  action: ReactNode;
}

export function ApplicantListHeader({
  vacancy,
  counts,
  view,
  onView,
  action,
}: ApplicantListHeaderProps): ReactElement {
  const vacancyId = vacancy.id;
  const namesHidden = useNamesHidden();
  const [sheet, setSheet] = useState<'filters' | 'replies' | 'funnel' | 'close'>();
  const onClose = (): void => setSheet(undefined);
  const filters = filtersInUse(view);
  const shownStatuses =
    view.status === 'undecided' ? UNDECIDED : view.status ? [view.status] : APPLICATION_STATUSES;
  const order = APPLICANT_ORDER_LABELS[view.sort ?? 'newest'];

  const showMenu = (): void =>
    showActions(vacancy.title, [
      { label: 'Auto-replies', icon: 'chatbubbles-outline', onPress: () => setSheet('replies') },
      { label: 'Funnel', icon: 'funnel-outline', onPress: () => setSheet('funnel') },
      {
        label: namesHidden ? 'Export this list without names' : 'Export this list as CSV',
        icon: 'download-outline',
        onPress: () => exportApplicants(vacancyId, view, namesHidden),
      },
      { label: 'See the ad', icon: 'newspaper-outline', onPress: () => openPath(appLinks.job(vacancyId)) },
      { label: 'Edit the ad', icon: 'create-outline', onPress: () => go('EditVacancy', { vacancyId }) },
      vacancy.status === 'open' && {
        label: 'Close vacancy',
        icon: 'lock-closed-outline',
        onPress: () => setSheet('close'),
      },
    ]);
  const showOrders = (): void =>
    showActions(
      'Order by',
      APPLICANT_ORDERS.map((sort) => ({
        label: APPLICANT_ORDER_LABELS[sort],
        onPress: () => onView({ ...view, sort }),
      })),
    );

  return (
    <>
      <ScreenHeading
        eyebrow={vacancy.status === 'closed' ? 'Closed vacancy' : undefined}
        title={vacancy.title}
        action={
          <IconButton label={`More for ${vacancy.title}`} icon="ellipsis-horizontal" onPress={showMenu} />
        }
      />
      <LiveSearchBox
        label="Search applicants"
        placeholder={namesHidden ? 'Skill or past employer' : 'Name, skill or past employer'}
        value={view.q ?? ''}
        onChange={(q) => onView({ ...view, q })}
      />
      <SegmentedTabs
        label="Status"
        options={TABS.map((tab) => ({ ...tab, count: counts && countOf(counts, tab.statuses) }))}
        value={TABS.find(({ value }) => value === view.status)?.value ?? 'all'}
        onChange={(tab) => onView({ ...view, status: tab === 'all' ? undefined : tab })}
      />
      <ChipRow scroll>
        <ChoiceChip
          label={filters > 0 ? `Filters · ${filters}` : 'Filters'}
          icon="options-outline"
          selected={filters > 0}
          onPress={() => setSheet('filters')}
        />
        <ChoiceChip
          label={order}
          spokenLabel={`${order}: change the order`}
          trailingIcon="chevron-down"
          onPress={showOrders}
        />
        <HideNamesSwitch />
      </ChipRow>
      <View className="-my-2 -mr-3 min-h-11 flex-row items-center justify-between">
        <Text variant="caption" role="status">
          {counts && counted(countOf(counts, shownStatuses), 'applicant')}
        </Text>
        {action}
      </View>
      {sheet === 'filters' && (
        <ApplicantFilterSheet
          view={view}
          counts={counts}
          questions={vacancy.questions}
          onView={onView}
          onClose={onClose}
        />
      )}
      {sheet === 'replies' && <AutoRepliesSheet vacancy={vacancy} onClose={onClose} />}
      {sheet === 'funnel' && <FunnelSheet vacancyId={vacancyId} onClose={onClose} />}
      {sheet === 'close' && (
        <CloseVacancySheet
          vacancy={vacancy}
          onClose={onClose}
          onShowWaiting={(status) => onView({ status })}
        />
      )}
    </>
  );
}
