import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useId, type ReactElement } from 'react';
import { useDebounced } from '@/lib/use-debounced';
import { ChipRow, ChoiceChip } from '../chip';

export type SuggestionSource = (typed: string) => Promise<readonly string[]>;

const MOST_SHOWN = 6;

interface SuggestionsProps {
  typed: string;
  source: SuggestionSource;
  taken: readonly string[];
  onPick: (suggestion: string) => void;
}

/** Suggestions only help, so a failure to get them shows nothing. */
export function Suggestions({ typed, source, taken, onPick }: SuggestionsProps): ReactElement | null {
  const text = useDebounced(typed.trim());
  const { data = [] } = useQuery({
    queryKey: ['suggestions', useId(), text],
    queryFn: () => source(text),
    enabled: text !== '',
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const offered = data.filter((suggestion) => !taken.includes(suggestion)).slice(0, MOST_SHOWN);
  if (text === '' || offered.length === 0) return null;
  return (
    <ChipRow>
      {offered.map((suggestion) => (
        <ChoiceChip key={suggestion} label={suggestion} icon="add" onPress={() => onPick(suggestion)} />
      ))}
    </ChipRow>
  );
}
