import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Prose, StatusPill, Text, type Tone } from '@/components/kit';

interface ArrangementPanelProps {
  headline: string;
  state: { label: string; tone: Tone };
  facts: (string | false | null)[];
  note: string | null;
  children?: ReactNode;
}

/** One interview or offer, as either side reads it. */
export function ArrangementPanel({
  headline,
  state,
  facts,
  note,
  children,
}: ArrangementPanelProps): ReactElement {
  return (
    <View className="gap-2 rounded-md border border-line p-3">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="heading" className="shrink">
          {headline}
        </Text>
        <StatusPill {...state} />
      </View>
      <Text variant="caption" tone="body" selectable>
        {facts.filter(Boolean).join('\n')}
      </Text>
      {note ? <Prose text={note} /> : null}
      {children}
    </View>
  );
}

export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}
