import type { RecommendationRequest } from '@rung/shared/recommendations';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Banner, PagedList, Screen, ScreenHeading, SegmentedTabs } from '@/components/kit';
import { PeopleToAsk } from '@/components/presence/next-steps';
import { ReceivedCard, RequestCard } from '@/components/recommendations/recommendation-cards';
import { WriteSheet } from '@/components/recommendations/write-sheet';
import { setScreenParams } from '@/lib/navigation';
import { useIncomingRequests, useReceivedRecommendations } from '@/lib/recommendations';

const TABS = [
  { value: 'incoming', label: 'Incoming requests' },
  { value: 'received', label: 'Received' },
];

function IncomingTab({ header }: { header: ReactNode }): ReactElement {
  const [answering, setAnswering] = useState<RecommendationRequest>();
  return (
    <>
      <PagedList
        list={useIncomingRequests()}
        keyOf={({ id }) => id}
        renderItem={(request) => <RequestCard request={request} onWrite={() => setAnswering(request)} />}
        header={header}
        empty={{
          icon: 'mail-open-outline',
          title: 'No requests yet',
          message: 'When someone asks you to recommend them, it will appear here.',
        }}
      />
      {answering && (
        <WriteSheet
          member={answering.from}
          fields={[{ id: answering.fieldId, name: answering.fieldName }]}
          onClose={() => setAnswering(undefined)}
        />
      )}
    </>
  );
}

function ReceivedTab({ header }: { header: ReactNode }): ReactElement {
  return (
    <PagedList
      list={useReceivedRecommendations()}
      keyOf={({ id }) => id}
      renderItem={(recommendation) => <ReceivedCard recommendation={recommendation} />}
      header={header}
      footer={<PeopleToAsk />}
      empty={
        <View className="gap-4">
          <Banner
            icon="ribbon"
            title="No recommendations yet"
            message="Ask someone who has seen your work."
          />
          <PeopleToAsk />
        </View>
      }
    />
  );
}

export default function RecommendationsScreen({ tab = 'incoming' }: { tab?: string }): ReactElement {
  const Tab = tab === 'received' ? ReceivedTab : IncomingTab;
  return (
    <Screen scroll={false}>
      <Tab
        header={
          <>
            <ScreenHeading eyebrow="Network" title="Recommendations" />
            <SegmentedTabs
              label="Recommendations"
              options={TABS}
              value={tab}
              onChange={(next) => setScreenParams({ tab: next })}
            />
          </>
        }
      />
    </Screen>
  );
}
