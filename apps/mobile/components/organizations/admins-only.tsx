import type { ReactElement } from 'react';
import { EmptyCard } from '@/components/kit';

export function AdminsOnly({ name }: { name: string }): ReactElement {
  return (
    <EmptyCard
      icon="lock-closed-outline"
      tone="muted"
      title="For admins only"
      message={`An admin of ${name} can invite you to their team.`}
    />
  );
}
