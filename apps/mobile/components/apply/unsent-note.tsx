import type { ReactElement } from 'react';
import { Button, Card, Prose, SectionHeading } from '@/components/kit';
import { useDraft } from '@/lib/drafts';
import { applyDraftKey, type ApplyValues } from '@/lib/jobs';

/** A cover note that can no longer be sent stays readable until the member discards it. */
export function UnsentNote({ vacancyId }: { vacancyId: string }): ReactElement | null {
  const [{ coverNote }, , discard] = useDraft<Partial<ApplyValues>>(applyDraftKey(vacancyId), {});
  if (!coverNote) return null;
  return (
    <Card>
      <SectionHeading
        title="Your unsent cover note"
        action={
          <Button label="Discard" variant="ghost" size="small" className="-my-2.5 -mr-3" onPress={discard} />
        }
      />
      <Prose text={coverNote} />
    </Card>
  );
}
