import { useEffect, useEffectEvent, useState, type ComponentProps, type ReactElement } from 'react';
import { SearchBox } from '@/components/kit';
import { useDebounced } from '@/lib/use-debounced';

/** Keeps each keystroke to itself and reports the text once typing pauses, so a long list never slows it. */
export function LiveSearchBox({ value, onChange, ...box }: ComponentProps<typeof SearchBox>): ReactElement {
  const [typed, setTyped] = useState(value);
  const [given, setGiven] = useState(value);
  const settled = useDebounced(typed.replace(/\s+/g, ' ').trim());
  if (value !== given) {
    setGiven(value);
    if (value !== settled) setTyped(value);
  }

  const report = useEffectEvent((text: string) => {
    if (text !== value) onChange(text);
  });
  useEffect(() => report(settled), [settled]);

  return <SearchBox {...box} value={typed} onChange={setTyped} />;
}
