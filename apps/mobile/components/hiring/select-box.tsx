import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Icon } from '@/components/kit';

interface SelectBoxProps {
  who: string;
  chosen: boolean;
  onToggle: () => void;
}

/** The tick in a card's corner, for acting on several people at once. */
export function SelectBox({ who, chosen, onToggle }: SelectBoxProps): ReactElement {
  return (
    <Pressable
      role="checkbox"
      aria-label={`Select ${who}`}
      aria-checked={chosen}
      onPress={onToggle}
      className="h-11 w-11 items-center justify-center rounded-full hover:bg-accent/10 active:bg-accent/20"
    >
      <Icon name={chosen ? 'checkbox' : 'square-outline'} size={22} tone={chosen ? 'accent' : 'input'} />
    </Pressable>
  );
}
