import type { Opportunity } from '@rung/shared/opportunities';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/kit';
import { mark } from '@/lib/tracker';

export function StarButton({ job }: { job: Opportunity }): ReactElement {
  const { starred, title } = job;
  return (
    <IconButton
      label={`${starred ? 'Unstar' : 'Star'} ${title}`}
      icon={starred ? 'star' : 'star-outline'}
      tone={starred ? 'warning' : 'muted'}
      onPress={() => mark(job, { starred: !starred })}
    />
  );
}
