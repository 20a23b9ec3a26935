import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDeclineInvitation, useInvitationTo } from '@/lib/invitations';
import { go } from '@/lib/navigation';
import { formatAgo } from '@/lib/time';
import { Avatar, Button, Card, Text, type ButtonProps } from '../kit';
import { VerifiedMark } from '../organizations/verified-mark';

// Each of these shows only while the member has an unanswered invitation to the vacancy.

export function DeclineButton({
  vacancyId,
  ...look
}: { vacancyId: string } & Pick<ButtonProps, 'variant' | 'className'>): ReactElement | null {
  const invitation = useInvitationTo(vacancyId);
  const decline = useDeclineInvitation();
  if (!invitation) return null;
  return (
    <Button
      label="Decline"
      spokenLabel={`Decline the invitation to ${invitation.vacancy.title}`}
      variant="ghost"
      size="small"
      loading={decline.isPending}
      onPress={() => decline.send({ params: { id: invitation.id } })}
      {...look}
    />
  );
}

export function InvitationAnswers({
  vacancyId,
  className = '',
}: {
  vacancyId: string;
  className?: string;
}): ReactElement | null {
  const invitation = useInvitationTo(vacancyId);
  if (!invitation) return null;
  return (
    <View className={`max-w-sm flex-row gap-2 ${className}`}>
      <DeclineButton vacancyId={vacancyId} variant="secondary" className="flex-1" />
      <Button
        label="Apply"
        spokenLabel={`Apply as invited for ${invitation.vacancy.title}`}
        variant="tinted"
        size="small"
        className="flex-1"
        onPress={() => go('Apply', { vacancyId })}
      />
    </View>
  );
}

/** Who sent it, and what they wrote. */
export function InvitationNotice({ vacancyId }: { vacancyId: string }): ReactElement | null {
  const invitation = useInvitationTo(vacancyId);
  if (!invitation) return null;
  const { sender, message, createdAt } = invitation;
  const { name, logoUrl, verified } = invitation.vacancy.organization;
  return (
    <Card stripe="success">
      <View className="flex-row items-center gap-3">
        {sender ? (
          <Avatar name={sender.displayName} url={sender.photoUrl} />
        ) : (
          <Avatar name={name} url={logoUrl} shape="square" />
        )}
        <View className="flex-1">
          <Text variant="strong">
            {sender ? `${sender.displayName} invited you to apply` : 'You are invited to apply'}
          </Text>
          <View className="flex-row flex-wrap items-center gap-x-1">
            <Text variant="caption">{name}</Text>
            <VerifiedMark verified={verified} />
            <Text variant="caption">· {formatAgo(createdAt)}</Text>
          </View>
        </View>
      </View>
      {message ? <Text selectable>{message}</Text> : null}
      <InvitationAnswers vacancyId={vacancyId} />
    </Card>
  );
}
