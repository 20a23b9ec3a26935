import { APPLICATION_STATUS_LABELS, APPLICATION_STATUSES } from '@rung/shared/applications';
import {
  APPLICANT_ORDER_LABELS,
  APPLICANT_ORDERS,
  countOf,
  type StatusCounts,
  UNDECIDED,
} from '@rung/shared/hiring';
import { appLinks } from '@rung/shared/links';
import { useState, type ReactElement } from 'react';
import { ChipRow, ChoiceChip, IconButton, ScreenHeading, SegmentedTabs } from '@/components/kit';
import { LiveSearchBox } from '@/components/search/live-search-box';
import { showActions } from '@/lib/feedback';
import { exportApplicants, type ApplicantView } from '@/lib/hiring';
import { useJob } from '@/lib/jobs';
import { openPath } from '@/lib/navigation';
import { ApplicantFilterSheet, filtersInUse } from './applicant-filter-sheet';
import { CloseVacancySheet } from './close-vacancy-sheet';
import { FunnelSheet } from './funnel-sheet';
import { HideNamesSwitch } from './hide-names-switch';

const TABS = [
  { value: 'all', label: 'All', statuses: APPLICATION_STATUSES },
  { value: 'undecided', label: 'To decide', statuses: UNDECIDED },
  ...(['shortlisted', 'submitted', 'viewed', 'hired', 'rejected', 'withdrawn'] as const).map((status) => ({
    value: status,
    label: APPLICATION_STATUS_LABELS[status],
    statuses: [status],
  })),
] as const;

interface ApplicantListHeaderProps {
  vacancyId: string;
  counts: StatusCounts | undefined;
  view: ApplicantView;
  onView: (view: ApplicantView) => void;
  onSelectAll: () => unknown;
}

export function ApplicantListHeader({
  vacancyId,
  counts,
  view,
  onView,
  onSelectAll,
}: ApplicantListHeaderProps): ReactElement {
  const vacancy = useJob(vacancyId).data;
  const [sheet, setSheet] = useState<'filters' | 'funnel' | 'close'>();
  const onClose = (): void => setSheet(undefined);
  const filters = filtersInUse(view);
  const order = APPLICANT_ORDER_LABELS[view.sort ?? 'newest'];

  const showMenu = (): void =>
    showActions('This vacancy', [
      { label: 'Select all undecided', icon: 'checkbox-outline', onPress: onSelectAll },
      { label: 'Funnel', icon: 'funnel-outline', onPress: () => setSheet('funnel') },
      {
        label: 'Export this list as CSV',
        icon: 'download-outline',
        onPress: () => exportApplicants(vacancyId, view),
      },
      { label: 'See the ad', icon: 'newspaper-outline', onPress: () => openPath(appLinks.job(vacancyId)) },
      vacancy?.status === 'open' && {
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
        eyebrow={vacancy?.status === 'closed' ? 'Applicants · Closed' : 'Applicants'}
        title={vacancy?.title ?? 'Applicants'}
        action={<IconButton label="More for this vacancy" icon="ellipsis-horizontal" onPress={showMenu} />}
      />
      <LiveSearchBox
        label="Search applicants"
        placeholder="Name, skill or past employer"
        value={view.q ?? ''}
        onChange={(q) => onView({ ...view, q })}
      />
      <SegmentedTabs
        label="Status"
        options={TABS.map((tab) => ({ ...tab, count: counts && countOf(counts, tab.statuses) }))}
        value={view.status ?? 'all'}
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
      {sheet === 'filters' && (
        <ApplicantFilterSheet
          view={view}
          questions={vacancy?.questions ?? []}
          onView={onView}
          onClose={onClose}
        />
      )}
      {sheet === 'funnel' && <FunnelSheet vacancyId={vacancyId} onClose={onClose} />}
      {sheet === 'close' && vacancy && (
        <CloseVacancySheet
          vacancy={vacancy}
          onClose={onClose}
          onShowWaiting={() => onView({ status: 'undecided' })}
        />
      )}
    </>
  );
}
