import type { ApplicationStatus, Decision } from '@rung/shared/applications';
import { counted } from '@rung/shared/core';
import { IN_PLAY, type ListedApplicant } from '@rung/shared/hiring';
import { memo, type ReactElement } from 'react';
import { Card, Chip, ChipRow, IconButton, STATUS_TONES, Text } from '@/components/kit';
import { MatchPill } from '@/components/matching/match-parts';
import { useNameMask, useShownPerson } from '@/lib/hiring/hidden-names';
import { useWide } from '@/lib/theme';
import { formatAgo } from '@/lib/time';
import { DecisionButtons } from './decision-buttons';
import { PersonHeading } from './person-heading';
import { SelectBox } from './select-box';
import { Standing } from './standing';
import { StepChip } from './step-chip';
import { writeTo } from './write-to';

interface ApplicantCardProps {
  application: ListedApplicant;
  status: ApplicationStatus;
  isOpen: boolean;
  chosen: boolean;
  onOpen: () => void;
  /** Left out for one who cannot be ticked in this list. */
  onChoose?: () => void;
  onDecide: (decision: Decision, who: string) => void;
}

/** Remembered, because every key press in a review draws the list again. */
const Facts = memo(function Facts({
  application,
  status,
}: Pick<ApplicantCardProps, 'application' | 'status'>): ReactElement {
  const { fieldName, coverNote, rating, noteCount, step, createdAt } = application;
  const mask = useNameMask(application.applicant);
  return (
    <>
      <PersonHeading person={application.applicant} detail={`${fieldName} · ${formatAgo(createdAt)}`} />
      {coverNote ? (
        <Text variant="caption" numberOfLines={1}>
          {mask(coverNote).replace(/\s+/g, ' ')}
        </Text>
      ) : null}
      <ChipRow>
        <MatchPill match={application.match} />
        <Standing application={application} status={status} brief />
        {status === 'shortlisted' && step && <StepChip step={step} />}
        {rating !== null && <Chip icon="star" tone="warning" label={rating.toFixed(1)} />}
        {noteCount > 0 && <Chip icon="create-outline" label={counted(noteCount, 'note')} />}
      </ChipRow>
    </>
  );
});

export function ApplicantCard({
  application,
  status,
  isOpen,
  chosen,
  onOpen,
  onChoose,
  onDecide,
}: ApplicantCardProps): ReactElement {
  const who = useShownPerson(application.applicant).displayName;
  // Beside a review, which has the same buttons, the room goes to more applicants.
  const hasButtons = !useWide() && IN_PLAY.includes(status);

  const moves = (
    <>
      <IconButton
        label={`Message ${who}`}
        icon="chatbubble-outline"
        className="-ml-2"
        onPress={() => writeTo(application.userId)}
      />
      <DecisionButtons status={status} who={who} onDecide={(decision) => onDecide(decision, who)} />
    </>
  );
  return (
    <Card
      label={`Review ${who}`}
      onPress={onOpen}
      stripe={STATUS_TONES[status]}
      selected={isOpen}
      corner={onChoose && <SelectBox who={who} chosen={chosen} onToggle={onChoose} />}
      footer={hasButtons && moves}
    >
      <Facts application={application} status={status} />
    </Card>
  );
}
