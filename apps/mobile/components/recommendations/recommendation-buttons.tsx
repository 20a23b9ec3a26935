import type { MemberProfile } from '@rung/shared/profiles';
import { useState, type ReactElement } from 'react';
import { toastFailure } from '@/lib/api';
import { toast } from '@/lib/feedback';
import { useEligibility } from '@/lib/recommendations';
import { Button } from '../kit';
import { RequestSheet } from './request-sheet';
import { WriteSheet } from './write-sheet';

/** The two buttons on someone else's profile. */
export function RecommendationButtons({ member }: { member: MemberProfile }): ReactElement {
  const [sheet, setSheet] = useState<'request' | 'write'>();
  const eligibility = useEligibility(member.id);
  const close = (): void => setSheet(undefined);
  const isRequested = ({ id }: { id: string }): number => Number(id === eligibility.data?.requestedFieldId);

  async function startWriting(): Promise<void> {
    const { data, error } = await eligibility.refetch();
    if (error) toastFailure(error);
    else if (data?.eligible) setSheet('write');
    else toast(`You can recommend ${member.displayName} once you follow each other, or when they ask you.`);
  }

  return (
    <>
      <Button
        label="Request recommendation"
        variant="secondary"
        size="small"
        className="grow"
        onPress={() => setSheet('request')}
      />
      <Button
        label="Write recommendation"
        variant="secondary"
        size="small"
        className="grow"
        onPress={startWriting}
      />
      {sheet === 'request' && <RequestSheet member={member} onClose={close} />}
      {sheet === 'write' && (
        <WriteSheet
          member={member}
          fields={[...member.fields].sort((one, other) => isRequested(other) - isRequested(one))}
          onClose={close}
        />
      )}
    </>
  );
}
