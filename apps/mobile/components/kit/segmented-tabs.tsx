import type { ReactElement } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { Text } from './text';

interface SegmentedTabsProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** The tabs share the width, and scroll when they need more. */
export function SegmentedTabs<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedTabsProps<Value>): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="shrink-0 grow-0 rounded-md border border-line bg-field"
      contentContainerClassName="grow"
    >
      <View role="tablist" aria-label={label} className="grow flex-row">
        {options.map((option) => {
          const selected = option.value === value;
          return (
            <Pressable
              key={option.value}
              role="tab"
              aria-selected={selected}
              onPress={() => onChange(option.value)}
              className="min-h-11 grow rounded-md p-[3px] active:opacity-70"
            >
              <View
                className={`grow flex-row items-center justify-center gap-1.5 rounded-sm border px-3 ${selected ? 'border-line bg-card' : 'border-transparent'}`}
              >
                <Text variant="label" weight="bold" tone={selected ? 'accent' : 'muted'}>
                  {option.label}
                </Text>
                {option.count !== undefined && (
                  <Text variant="small">{option.count.toLocaleString('en-US')}</Text>
                )}
              </View>
            </Pressable>
          );
        })}
      </View>
    </ScrollView>
  );
}
