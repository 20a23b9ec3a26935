import { activeFilters, POSTED_WITHIN_LABELS } from '@rung/shared/jobs';
import { useState, type ReactElement } from 'react';
import { ChipRow, ChoiceChip } from '@/components/kit';
import type { JobChoices } from '@/lib/jobs';
import { useWide } from '@/lib/theme';
import { FilterSheet } from './filter-sheet';

interface FilterBarProps {
  choices: JobChoices;
  /** What the jobs on show pay in, which a minimum pay starts from. */
  usualCurrency: string | null;
  onChange: (changes: JobChoices) => void;
}

const PAST_WEEK = 7;

/** The filters that are set, each removed with a tap, and then shortcuts to the commonest that are not. */
export function FilterBar({ choices, usualCurrency, onChange }: FilterBarProps): ReactElement {
  const [sheetOpen, setSheetOpen] = useState(false);
  const wide = useWide();
  const newestFirst = choices.sort === 'newest';
  return (
    <>
      <ChipRow scroll={!wide}>
        <ChoiceChip label="Filters" icon="options-outline" onPress={() => setSheetOpen(true)} />
        {activeFilters(choices).map(({ filter, label }) => (
          <ChoiceChip
            key={filter}
            label={label}
            spokenLabel={`Remove the filter ${label}`}
            selected
            trailingIcon="close"
            onPress={() => onChange({ [filter]: undefined })}
          />
        ))}
        {choices.q ? (
          <ChoiceChip
            label="Newest first"
            role="checkbox"
            selected={newestFirst}
            onPress={() => onChange({ sort: newestFirst ? undefined : 'newest' })}
          />
        ) : null}
        {choices.remote === undefined && (
          <ChoiceChip label="Remote" onPress={() => onChange({ remote: true })} />
        )}
        {!choices.postedWithinDays && (
          <ChoiceChip
            label={POSTED_WITHIN_LABELS[PAST_WEEK]}
            onPress={() => onChange({ postedWithinDays: PAST_WEEK })}
          />
        )}
      </ChipRow>
      {sheetOpen && (
        <FilterSheet
          criteria={choices}
          usualCurrency={usualCurrency}
          onChange={onChange}
          onClose={() => setSheetOpen(false)}
        />
      )}
    </>
  );
}
