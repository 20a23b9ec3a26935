import type { ReactElement } from 'react';
import { ChoiceChip } from '@/components/kit';
import { toast } from '@/lib/feedback';
import { hideNames, useNamesHidden } from '@/lib/hiring/hidden-names';

const REACH =
  'Names are hidden in lists, reviews and exports. CVs, Messages, Notifications and the Feed still show them.';

/** One choice for applicants and candidates alike. Draw people through `useShownPerson` to follow it. */
export function HideNamesSwitch(): ReactElement {
  const hidden = useNamesHidden();
  function toggle(): void {
    hideNames(!hidden);
    if (!hidden) toast(REACH, { milliseconds: 6000 });
  }
  return (
    <ChoiceChip
      role="checkbox"
      label="Hide names"
      spokenLabel="Hide names and photos"
      icon="eye-off-outline"
      selected={hidden}
      onPress={toggle}
    />
  );
}
