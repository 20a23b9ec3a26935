import { useState, type ReactElement, type ReactNode } from 'react';
import { PagedList, Screen, ScreenHeading, SegmentedTabs } from '@/components/kit';
import { optionsFrom } from '@/components/kit/fields';
import { VerificationQueue } from '@/components/organizations/verification-queue';
import { BarredMembers } from '@/components/safety/barred-members';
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
        message: 'New ones will appear here, oldest first.',
      }}
    />
  );
}

function SuspendedTab({ header }: TabProps): ReactElement {
  const reinstate = useModerationWrite('reinstate');
  return (
    <BarredMembers
      list={useSuspendedMembers()}
      liftLabel="Reinstate"
      onLift={({ id }) => reinstate.send({ params: { userId: id } })}
      header={header}
      empty={{
        icon: 'people-outline',
        title: 'No suspended members',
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
