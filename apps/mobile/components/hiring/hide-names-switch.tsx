import type { ReactElement } from 'react';
import { ChoiceChip } from '@/components/kit';
import { hideNames, useNamesHidden } from '@/lib/hiring/hidden-names';

/** One choice for applicants and candidates alike. Draw people through `useShownPerson` to follow it. */
export function HideNamesSwitch(): ReactElement {
  const hidden = useNamesHidden();
  return (
    <ChoiceChip
      role="checkbox"
      label="Hide names"
      spokenLabel="Hide names and photos"
      icon="eye-off-outline"
      selected={hidden}
      onPress={() => hideNames(!hidden)}
    />
  );
}
