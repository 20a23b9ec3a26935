import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Card, SectionHeading } from '@/components/kit';

export function FormSection({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Card>
      <SectionHeading title={title} />
      <View className="gap-4">{children}</View>
    </Card>
  );
}
