import type { ReactElement } from 'react';
import { Button, IconButton } from '@/components/kit';
import { useSaving, type SavableJob } from '@/lib/jobs';

export function SaveIconButton({ job }: { job: SavableJob }): ReactElement {
  const { saved, toggle } = useSaving(job);
  return (
    <IconButton
      label={`${saved ? 'Unsave' : 'Save'} ${job.title}`}
      icon={saved ? 'bookmark' : 'bookmark-outline'}
      tone={saved ? 'accent' : 'muted'}
      onPress={toggle}
    />
  );
}

export function SaveButton({ job }: { job: SavableJob }): ReactElement {
  const { saved, toggle } = useSaving(job);
  return (
    <Button
      label={saved ? 'Saved' : 'Save'}
      icon={saved ? 'bookmark' : 'bookmark-outline'}
      variant={saved ? 'tinted' : 'secondary'}
      onPress={toggle}
    />
  );
}
