import type { ReactElement } from 'react';
import { IconButton } from './button';
import { InputBox } from './input-box';

interface SearchBoxProps {
  label: string;
  value: string;
  onChange: (text: string) => void;
  placeholder?: string;
  autoFocus?: boolean;
  onSubmit?: () => void;
}

export function SearchBox({
  label,
  value,
  onChange,
  placeholder = label,
  autoFocus,
  onSubmit,
}: SearchBoxProps): ReactElement {
  return (
    <InputBox
      label={label}
      role="searchbox"
      icon="search"
      raised
      value={value}
      onChangeText={onChange}
      onSubmitEditing={onSubmit}
      placeholder={placeholder}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={200}
      trailing={
        value !== '' && (
          <IconButton label="Clear" icon="close-circle" tone="muted" onPress={() => onChange('')} />
        )
      }
    />
  );
}
