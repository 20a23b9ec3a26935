import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '../kit';

interface TickRowProps {
  ticked: boolean;
  onChange: (ticked: boolean) => void;
  children: ReactNode;
  trailing?: ReactNode;
  below?: ReactNode;
}

export function TickRow({ ticked, onChange, children, trailing, below }: TickRowProps): ReactElement {
  return (
    <View className="border-t border-line">
      <View className="flex-row items-start">
        <Pressable
          role="checkbox"
          aria-checked={ticked}
          onPress={() => onChange(!ticked)}
          className="min-h-11 flex-1 flex-row gap-3 px-4 py-3 active:opacity-70"
        >
          <Icon name={ticked ? 'checkbox' : 'square-outline'} size={22} tone={ticked ? 'accent' : 'input'} />
          {children}
        </Pressable>
        {trailing ? <View className="pr-2 pt-0.5">{trailing}</View> : null}
      </View>
      {below}{' '}
    </View>
  );
}
