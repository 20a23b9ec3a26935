import { opportunityRoutes } from '@rung/shared/opportunities';
import type { ReactElement } from 'react';
import { Loaded, Screen } from '@/components/kit';
import { OutsideJobForm } from '@/components/tracker/outside-job-form';
import { useRead } from '@/lib/api';

export default function EditOutsideJobScreen({ opportunityId }: { opportunityId: string }): ReactElement {
  const read = useRead(opportunityRoutes.detail, { params: { id: opportunityId } });
  if (read.data) return <OutsideJobForm job={read.data} />;
  return (
    <Screen title="Edit job" width="narrow">
      <Loaded read={read}>{() => null}</Loaded>
    </Screen>
  );
}
