import type { OpportunityDetail } from '@rung/shared/opportunities';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { InvitationNotice } from '@/components/invitations/invitation-notice';
import { Loaded, Prose, Screen } from '@/components/kit';
import { isFinal, type Read } from '@/lib/api';
import { useWide } from '@/lib/theme';
import { useAsWritten } from '@/lib/tracker';
import { ContactsSection } from './contacts-section';
import { InterviewsSection } from './interviews-section';
import { NotesSection } from './notes-section';
import { OffersSection } from './offers-section';
import { FollowUpCard, OpportunityActions } from './opportunity-actions';
import { OpportunityHeader } from './opportunity-header';
import { FoldedSection, SentSections } from './sent-sections';
import { TasksSection } from './tasks-section';
import { TimelineSection } from './timeline-section';

function Sections({ detail }: { detail: OpportunityDetail }): ReactElement {
  const job = useAsWritten(detail);
  const wide = useWide();
  const { vacancyId, applicationId, description } = job;
  const canArrange = !vacancyId || job.group === 'shortlisted';
  const hasOffer = job.offers.length > 0;
  const column = wide ? 'min-w-0 flex-1 gap-3' : 'gap-3';
  // An offer is the most pressing thing on the page, and an empty section for one is the least.
  const arrangements = [
    (canArrange || job.interviews.length > 0) && <InterviewsSection key="interviews" job={job} />,
    (canArrange || hasOffer) && <OffersSection key="offers" job={job} />,
  ];
  return (
    <View className="gap-3">
      <OpportunityHeader job={job} />
      {job.vacancyId && job.invitedAt ? <InvitationNotice vacancyId={job.vacancyId} /> : null}
      <FollowUpCard job={job} />
      <View className={wide ? 'flex-row items-start gap-3' : 'gap-3'}>
        <View className={column}>
          {hasOffer ? arrangements.reverse() : arrangements}
          <TasksSection job={job} />
          <NotesSection job={job} />
        </View>
        <View className={column}>
          <TimelineSection job={job} />
          <ContactsSection job={job} />
          {applicationId ? <SentSections applicationId={applicationId} /> : null}
          {description ? (
            <FoldedSection title="The ad" summary="Your copy, which stays when the ad is taken down.">
              <Prose text={description} />
            </FoldedSection>
          ) : null}
        </View>
      </View>
    </View>
  );
}

export function OpportunityPage({ read }: { read: Read<OpportunityDetail> }): ReactElement {
  return (
    <Screen
      width="wide"
      onRefresh={read.refetch}
      footer={read.data && !isFinal(read.error) && <OpportunityActions job={read.data} />}
    >
      <Loaded read={read}>{(detail) => <Sections detail={detail} />}</Loaded>
    </Screen>
  );
}
