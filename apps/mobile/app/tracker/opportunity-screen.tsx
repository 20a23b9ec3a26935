import { opportunityRoutes } from '@rung/shared/opportunities';
import type { ReactElement } from 'react';
import { OpportunityPage } from '@/components/tracker/opportunity-page';
import { useRead } from '@/lib/api';

export default function OpportunityScreen({ opportunityId }: { opportunityId: string }): ReactElement {
  return <OpportunityPage read={useRead(opportunityRoutes.detail, { params: { id: opportunityId } })} />;
}
