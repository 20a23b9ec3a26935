import type { ReactElement } from 'react';
import { ImportPicker } from '@/components/cvs/import-picker';
import { ImportReviewPage } from '@/components/cvs/import-review';
import { useImportReview } from '@/lib/cvs';

export default function ImportScreen(): ReactElement {
  const [review, save, clear] = useImportReview();
  if (!review) return <ImportPicker onRead={save} />;
  return <ImportReviewPage review={review} onChange={save} onEnd={clear} />;
}
