import type { ApplicationStatus } from '@rung/shared/applications';
import { counted } from '@rung/shared/core';
import { IN_PLAY, type ListedApplicant } from '@rung/shared/hiring';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { MatchPill } from '@/components/matching/match-parts';
import { openConversation } from '@/components/chat';
import { Avatar, Card, Chip, ChipRow, Icon, IconButton, STATUS_TONES, Text } from '@/components/kit';
import { decide } from '@/lib/hiring/decisions';
import { useNameMask, useShownPerson } from '@/lib/hiring/hidden-names';
import { formatAgo } from '@/lib/time';
import { DecisionButtons } from './decision-buttons';
import { Standing } from './standing';

interface ApplicantCardProps {
  application: ListedApplicant;
  status: ApplicationStatus;
  isOpen: boolean;
  chosen: boolean;
  onOpen: () => void;
  onChoose: () => void;
}

export function ApplicantCard({
  application,
  status,
  isOpen,
  chosen,
  onOpen,
  onChoose,
}: ApplicantCardProps): ReactElement {
  const { id, vacancyId, userId, fieldName, coverNote, rating, noteCount, createdAt } = application;
  const { displayName: who, photoUrl } = useShownPerson(application.applicant);
  const mask = useNameMask(application.applicant);
  const inPlay = IN_PLAY.includes(status);

  const tick = (
    <Pressable
      role="checkbox"
      aria-label={`Select ${who}`}
      aria-checked={chosen}
      onPress={onChoose}
      className="h-11 w-11 items-center justify-center rounded-full hover:bg-accent/10 active:bg-accent/20"
    >
      <Icon name={chosen ? 'checkbox' : 'square-outline'} size={22} tone={chosen ? 'accent' : 'input'} />
    </Pressable>
  );
  const moves = (
    <>
      <IconButton
        label={`Message ${who}`}
        icon="chatbubble-outline"
        className="-ml-2"
        onPress={() => openConversation(userId)}
      />
      <DecisionButtons
        status={status}
        who={who}
        onDecide={(decision) => decide({ vacancyId, applicationIds: [id], status: decision, who })}
      />
    </>
  );
  return (
    <Card
      label={`Review ${who}`}
      onPress={onOpen}
      stripe={STATUS_TONES[status]}
      selected={isOpen}
      corner={inPlay && tick}
      footer={inPlay && moves}
    >
      <View className="flex-row items-center gap-3 pr-8">
        <Avatar name={who} url={photoUrl} size={40} />
        <View className="flex-1">
          <Text variant="heading" numberOfLines={1}>
            {who}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {fieldName} · {formatAgo(createdAt)}
          </Text>
        </View>
      </View>
      {coverNote ? (
        <Text variant="caption" tone="body" numberOfLines={1}>
          {mask(coverNote).replace(/\s+/g, ' ')}
        </Text>
      ) : null}
      <ChipRow>
        <Standing application={application} status={status} />
        <MatchPill match={application.match} />
        {rating !== null && <Chip icon="star" tone="warning" label={rating.toFixed(1)} />}
        {noteCount > 0 && <Chip icon="create-outline" label={counted(noteCount, 'note')} />}
      </ChipRow>
    </Card>
  );
}
