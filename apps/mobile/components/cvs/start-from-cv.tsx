import { counted } from '@rung/shared/core';
import type { ReadDetails } from '@rung/shared/cvs';
import type { ReactElement } from 'react';
import { useCvReader, useImportReview } from '@/lib/cvs';
import { askForReviewAfterOnboarding } from '@/lib/cvs/review-after-onboarding';
import { Banner, Button } from '../kit';

/** In onboarding. The details fill the form at once, and the entries wait until there are fields to put them in. */
export function StartFromCv({ onRead }: { onRead: (details: ReadDetails) => void }): ReactElement {
  const [review, saveReview] = useImportReview();
  const { pick, reading, failure } = useCvReader((read) => {
    saveReview(read);
    askForReviewAfterOnboarding();
    onRead(read.details);
  });
  if (review) {
    const message = `You will check its ${counted(review.entries.length, 'entry', 'entries')} when you finish.`;
    return (
      <Banner tone="success" icon="checkmark-circle" title={`Read ${review.file.name}`} message={message} />
    );
  }
  return (
    <>
      <Button
        label="Import a CV"
        icon="cloud-upload-outline"
        variant="tinted"
        loading={reading}
        onPress={pick}
      />
      {failure && <Banner tone="danger" icon="alert-circle" message={failure.message} />}
    </>
  );
}
