import type { Organization } from '@rung/shared/organizations';
import { VACANCY_STATUS_LABELS, type VacancyStatus } from '@rung/shared/vacancies';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { HiringOverviewPanel } from '@/components/hiring/hiring-overview';
import {
  Button,
  CONTENT_WIDTHS,
  IconButton,
  PagedList,
  Screen,
  ScreenHeading,
  SegmentedTabs,
  type EmptyCardProps,
} from '@/components/kit';
import { AsOrganization } from '@/components/organizations/as-organization';
import { OrganizationSwitcher } from '@/components/organizations/organization-switcher';
import { TeamInvitations } from '@/components/organizations/team-invitations';
import { LiveSearchBox } from '@/components/search/live-search-box';
import { OwnVacancyCard } from '@/components/vacancies/own-vacancy-card';
import { showActions } from '@/lib/feedback';
import { go, setScreenParams } from '@/lib/navigation';
import { useWide } from '@/lib/theme';
import { useOwnVacancies } from '@/lib/vacancies';

const TITLE = 'My Vacancies';
const TABS: VacancyStatus[] = ['open', 'draft', 'closed'];

const write = { label: 'Write a vacancy', onPress: () => go('NewVacancy') };

const EMPTY: Record<VacancyStatus | 'search', EmptyCardProps> = {
  open: {
    icon: 'megaphone-outline',
    title: 'No open vacancies',
    message: 'Publish one, and see at once who matches it.',
    action: write,
  },
  draft: {
    icon: 'create-outline',
    title: 'No drafts',
    message: 'A draft is only seen by your team until you publish it.',
    action: write,
  },
  closed: {
    icon: 'lock-closed-outline',
    title: 'No closed vacancies',
    message: 'A vacancy that closes moves here, with its applicants.',
  },
  search: {
    icon: 'search-outline',
    title: 'No vacancies match',
    message: 'Try fewer words, or another tab.',
  },
};

function showOrganizationMenu({ id: orgId, name }: Organization): void {
  showActions(name, [
    { label: 'Organization page', icon: 'business-outline', onPress: () => go('Organization', { orgId }) },
    { label: 'Edit organization', icon: 'create-outline', onPress: () => go('EditOrganization', { orgId }) },
    { label: 'Import vacancies', icon: 'cloud-upload-outline', onPress: () => go('ImportVacancies') },
  ]);
}

function VacancyList({
  organization,
  status,
}: {
  organization: Organization;
  status: VacancyStatus;
}): ReactElement {
  const [q, setQ] = useState('');
  const list = useOwnVacancies({ orgId: organization.id, status, q });
  const counts = list.firstPage?.counts;
  const wide = useWide();
  const overview = <HiringOverviewPanel orgId={organization.id} />;
  const header = (
    <>
      <ScreenHeading
        eyebrow="Hire"
        title={TITLE}
        action={
          <Button label="New" spokenLabel="New vacancy" icon="add" size="small" onPress={write.onPress} />
        }
      />
      <View className="flex-row items-center">
        <OrganizationSwitcher />
        <IconButton
          label={`More for ${organization.name}`}
          icon="ellipsis-horizontal"
          onPress={() => showOrganizationMenu(organization)}
        />
        <Button
          label="Team"
          icon="people-outline"
          variant="ghost"
          size="small"
          className="ml-auto"
          onPress={() => go('Team', { orgId: organization.id })}
        />
      </View>
      <TeamInvitations />
      {!wide && overview}
      <SegmentedTabs
        label="Status"
        options={TABS.map((value) => ({
          value,
          label: VACANCY_STATUS_LABELS[value],
          count: counts?.[value],
        }))}
        value={status}
        onChange={(next) => setScreenParams({ status: next })}
      />
      <LiveSearchBox label="Search by title or place" value={q} onChange={setQ} />
    </>
  );
  return (
    <View className="w-full flex-1 flex-row self-center" style={{ maxWidth: CONTENT_WIDTHS.wide }}>
      <Screen scroll={false}>
        <PagedList
          list={list}
          keyOf={({ id }) => id}
          renderItem={(vacancy) => <OwnVacancyCard vacancy={vacancy} />}
          header={header}
          empty={EMPTY[q ? 'search' : status]}
        />
      </Screen>
      {wide && (
        <View className="w-[38%]">
          <Screen>{overview}</Screen>
        </View>
      )}
    </View>
  );
}

export default function VacanciesScreen({ status }: { status?: string }): ReactElement {
  return (
    <AsOrganization title={TITLE}>
      {(organization) => (
        <VacancyList organization={organization} status={TABS.find((tab) => tab === status) ?? 'open'} />
      )}
    </AsOrganization>
  );
}
