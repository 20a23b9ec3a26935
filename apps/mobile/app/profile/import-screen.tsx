import type { ReactElement } from 'react';
import { ImportPicker } from '@/components/cvs/import-picker';
import { ImportReviewPage } from '@/components/cvs/import-review';
import { useImportReview } from '@/lib/cvs';

export default function ImportScreen({ fieldId }: { fieldId?: string }): ReactElement {
  const [review, save, clear] = useImportReview();
  if (!review) return <ImportPicker onRead={(read) => save({ ...read, fieldId })} />;
  return <ImportReviewPage review={review} onChange={save} onEnd={clear} />;
}
