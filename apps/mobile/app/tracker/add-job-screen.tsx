import type { ReactElement } from 'react';
import { OutsideJobForm } from '@/components/tracker/outside-job-form';

export default function AddJobScreen(): ReactElement {
  return <OutsideJobForm />;
}
