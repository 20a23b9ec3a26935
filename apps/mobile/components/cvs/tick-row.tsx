import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '../kit';

interface TickRowProps {
  label: string;
  ticked: boolean;
  onChange: (ticked: boolean) => void;
  children: ReactNode;
  trailing?: ReactNode;
}

export function TickRow({ label, ticked, onChange, children, trailing }: TickRowProps): ReactElement {
  return (
    <View className="flex-row items-start border-t border-line">
      <Pressable
        role="checkbox"
        aria-label={label}
        aria-checked={ticked}
        onPress={() => onChange(!ticked)}
        className="min-h-11 flex-1 flex-row gap-3 px-4 py-3 active:opacity-70"
      >
        <Icon name={ticked ? 'checkbox' : 'square-outline'} size={22} tone={ticked ? 'accent' : 'input'} />
        {children}
      </Pressable>
      {trailing ? <View className="pr-2 pt-0.5">{trailing}</View> : null}
    </View>
  );
}
