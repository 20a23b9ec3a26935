import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ChipRow, ChoiceChip } from '@/components/kit';
import { useSuggestionField } from '@/lib/jobs';
import { useMember } from '@/lib/session';

const ALL_FIELDS = { id: '', name: 'All my fields' };

/** For someone who is changing career, and wants to hear only of the new one. */
export function SuggestionFieldChoice(): ReactElement | null {
  const { fields } = useMember();
  const [chosen = ALL_FIELDS, choose] = useSuggestionField();
  if (fields.length < 2) return null;
  return (
    <View role="radiogroup" aria-label="Suggest jobs in">
      <ChipRow>
        {[ALL_FIELDS, ...fields].map(({ id, name }) => (
          <ChoiceChip
            key={id}
            role="radio"
            label={name}
            selected={id === chosen.id}
            onPress={() => choose(id)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
