import type { ReactElement, ReactNode } from 'react';
import { Button, Card, SectionHeading, type IconName } from '@/components/kit';

interface RecordSectionProps {
  title: string;
  action?: { label: string; spokenLabel?: string; icon?: IconName; onPress: () => unknown } | false;
  children?: ReactNode;
}

export function RecordSection({ title, action, children }: RecordSectionProps): ReactElement {
  return (
    <Card>
      <SectionHeading
        title={title}
        action={action && <Button {...action} variant="ghost" size="small" className="-my-2.5 -mr-3" />}
      />
      {children}
    </Card>
  );
}

export function adding(thing: string, onPress: () => void): RecordSectionProps['action'] {
  return { label: 'Add', spokenLabel: `Add ${thing}`, icon: 'add', onPress };
}
