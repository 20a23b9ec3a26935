import { useState, type ReactElement, type ReactNode } from 'react';
import { Button, PagedList, Screen, ScreenHeading, SegmentedTabs } from '@/components/kit';
import { optionsFrom } from '@/components/kit/fields';
import { VerificationQueue } from '@/components/organizations/verification-queue';
import { MemberRowCard } from '@/components/safety/member-row-card';
import { ReportCard } from '@/components/safety/report-card';
import { useModerationWrite, useReportQueue, useSuspendedMembers } from '@/lib/safety';

interface TabProps {
  header: ReactNode;
}

function ReportsTab({ header }: TabProps): ReactElement {
  return (
    <PagedList
      list={useReportQueue()}
      keyOf={({ id }) => id}
      renderItem={(report) => <ReportCard report={report} />}
      header={header}
      empty={{
        icon: 'shield-checkmark-outline',
        title: 'No open reports',
        message: 'New ones show here, oldest first.',
      }}
    />
  );
}

function SuspendedTab({ header }: TabProps): ReactElement {
  const reinstate = useModerationWrite('reinstate');
  return (
    <PagedList
      list={useSuspendedMembers()}
      keyOf={({ id }) => id}
      renderItem={(member) => (
        <MemberRowCard
          member={member}
          trailing={
            <Button
              label="Reinstate"
              spokenLabel={`Reinstate ${member.displayName}`}
              size="small"
              variant="secondary"
              onPress={() => reinstate.send({ params: { userId: member.id } })}
            />
          }
        />
      )}
      header={header}
      empty={{
        icon: 'people-outline',
        title: 'No one is suspended',
        message: 'Members whom you suspend can be reinstated here.',
      }}
    />
  );
}

const TABS = {
  reports: ReportsTab,
  verification: VerificationQueue,
  suspended: SuspendedTab,
};
const OPTIONS = optionsFrom<keyof typeof TABS>({
  reports: 'Reports',
  verification: 'Verification',
  suspended: 'Suspended',
});

export default function ModerationScreen(): ReactElement {
  const [tab, setTab] = useState<keyof typeof TABS>('reports');
  const Tab = TABS[tab];
  return (
    <Screen scroll={false}>
      <Tab
        header={
          <>
            <ScreenHeading eyebrow="Safety" title="Moderation" />
            <SegmentedTabs label="Moderation" options={OPTIONS} value={tab} onChange={setTab} />
          </>
        }
      />
    </Screen>
  );
}
