import { appLinks } from '@rung/shared/links';
import type { MemberSummary } from '@rung/shared/profiles';
import type { Recommendation, RecommendationRequest } from '@rung/shared/recommendations';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { askToConfirm } from '@/lib/feedback';
import { useRecommendationWrite } from '@/lib/recommendations';
import { formatAgo } from '@/lib/time';
import { Button, Card, StatusPill, Text } from '../kit';
import { SwitchRow } from '../kit/fields';
import { Byline } from '../posts/byline';

function From({
  member,
  fieldName,
  at,
}: {
  member: MemberSummary;
  fieldName: string;
  at: string;
}): ReactElement {
  return (
    <Byline
      name={member.displayName}
      imageUrl={member.photoUrl}
      detail={`${fieldName} · ${formatAgo(at)}`}
      path={appLinks.member(member.id)}
    />
  );
}

export function RequestCard({
  request,
  onWrite,
}: {
  request: RecommendationRequest;
  onWrite: () => void;
}): ReactElement {
  const { id, from, status, message } = request;
  const decline = useRecommendationWrite('decline');

  async function confirmDecline(): Promise<void> {
    const question = {
      title: `Decline the request from ${from.displayName}?`,
      message: 'They are not told.',
      confirmLabel: 'Decline',
    };
    if (await askToConfirm(question)) decline.send({ params: { id } });
  }

  const footers = {
    written: <StatusPill label="Written" tone="success" />,
    declined: <StatusPill label="Declined" tone="muted" />,
    pending: (
      <>
        <Button
          label="Decline"
          spokenLabel={`Decline ${from.displayName}`}
          variant="ghost"
          size="small"
          onPress={confirmDecline}
        />
        <Button label="Write" spokenLabel={`Write for ${from.displayName}`} size="small" onPress={onWrite} />
      </>
    ),
  };
  return (
    <Card stripe={status === 'pending' ? 'accent' : undefined} footer={footers[status]}>
      <From member={from} fieldName={request.fieldName} at={request.createdAt} />
      {message ? <Text>{message}</Text> : null}
    </Card>
  );
}

export function ReceivedCard({ recommendation }: { recommendation: Recommendation }): ReactElement {
  const { id, author, text, visible } = recommendation;
  const setVisible = useRecommendationWrite('setVisible');
  return (
    <Card
      footer={
        <View className="flex-1">
          <SwitchRow
            label="Show on my profile"
            value={visible}
            onChange={(on) => setVisible.send({ params: { id }, body: { visible: on } })}
          />
        </View>
      }
    >
      <From member={author} fieldName={recommendation.fieldName} at={recommendation.createdAt} />
      <Text selectable>{text}</Text>
    </Card>
  );
}
