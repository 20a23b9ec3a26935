import { type CandidateCounts, type CandidateCriteria, MAX_SKILL_FILTERS } from '@rung/shared/candidates';
import { counted } from '@rung/shared/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Read } from '@/lib/api';
import { Button, ChipRow, ChoiceChip, InputBox, Loaded, SectionHeading, Sheet } from '../kit';

const yearsLabel = (minYears: number): string => `${minYears}+ years`;
const sameName = (one: string, other = ''): boolean => one.toLowerCase() === other.toLowerCase();

/** Each filter that is on, with the change that turns it off. */
export function chosenFilters({
  field,
  skill = [],
  location,
  minYears,
}: CandidateCriteria): { label: string; without: CandidateCriteria }[] {
  return [
    ...(field ? [{ label: field, without: { field: undefined } }] : []),
    ...skill.map((label) => ({ label, without: { skill: skill.filter((other) => other !== label) } })),
    ...(location ? [{ label: location, without: { location: undefined } }] : []),
    ...(minYears ? [{ label: yearsLabel(minYears), without: { minYears: undefined } }] : []),
  ];
}

export function describeTotal({ total, complete }: CandidateCounts): string {
  return `${complete ? '' : 'At least '}${counted(total, 'candidate')}`;
}

interface FilterGroupProps {
  title: string;
  options: { value: string; count: number }[];
  chosen: string[];
  complete: boolean;
  onToggle: (value: string, on: boolean) => void;
  /** Adds a box for a value that is not among the commonest. */
  otherLabel?: string;
}

function FilterGroup({
  title,
  options,
  chosen,
  complete,
  onToggle,
  otherLabel,
}: FilterGroupProps): ReactElement {
  const [typed, setTyped] = useState('');
  const unlisted = chosen.filter((name) => !options.some(({ value }) => sameName(value, name)));
  const shown = [...unlisted.map((value) => ({ value, count: undefined })), ...options];

  function addTyped(): void {
    if (typed.trim()) onToggle(typed.trim(), true);
    setTyped('');
  }

  return (
    <View className="gap-1">
      <SectionHeading title={title} />
      <ChipRow>
        {shown.map(({ value, count }) => {
          const on = chosen.some((name) => sameName(value, name));
          const label = count === undefined ? value : `${value} (${count}${complete ? '' : '+'})`;
          return (
            <ChoiceChip
              key={value}
              role="checkbox"
              label={label}
              selected={on}
              onPress={() => onToggle(value, !on)}
            />
          );
        })}
      </ChipRow>
      {otherLabel && (
        <InputBox
          label={otherLabel}
          placeholder={otherLabel}
          maxLength={100}
          value={typed}
          onChangeText={setTyped}
          onBlur={addTyped}
          enterKeyHint="done"
        />
      )}
    </View>
  );
}

interface FilterSheetProps {
  criteria: CandidateCriteria;
  counts: Read<CandidateCounts>;
  onChange: (changes: CandidateCriteria) => void;
  onClose: () => void;
}

export function CandidateFilterSheet({
  criteria,
  counts,
  onChange,
  onClose,
}: FilterSheetProps): ReactElement {
  const { field, skill = [], location, minYears, openToWork } = criteria;

  function toggleSkill(name: string, on: boolean): void {
    const others = skill.filter((other) => !sameName(other, name));
    onChange({ skill: on ? [...others, name].slice(-MAX_SKILL_FILTERS) : others });
  }

  const show = counts.data ? `Show ${describeTotal(counts.data).toLowerCase()}` : 'Show candidates';
  return (
    <Sheet
      title="Filters"
      onClose={onClose}
      footer={<Button label={show} className="flex-1" onPress={onClose} />}
    >
      <Loaded read={counts}>
        {({ complete, ...tallies }) => (
          <>
            {tallies.seesOpenToWork && (
              <FilterGroup
                title="Availability"
                options={[{ value: 'Open to work', count: tallies.openToWork }]}
                chosen={openToWork ? ['Open to work'] : []}
                complete={complete}
                onToggle={(_, on) => onChange({ openToWork: on || undefined })}
              />
            )}
            <FilterGroup
              title="Experience in the field"
              options={tallies.years.map((step) => ({ value: yearsLabel(step.minYears), count: step.count }))}
              chosen={minYears ? [yearsLabel(minYears)] : []}
              complete={complete}
              onToggle={(label, on) => onChange({ minYears: on ? parseFloat(label) : undefined })}
            />
            <FilterGroup
              title="Field"
              otherLabel="Another field"
              options={tallies.fields}
              chosen={field ? [field] : []}
              complete={complete}
              onToggle={(name, on) => onChange({ field: on ? name : undefined })}
            />
            <FilterGroup
              title="Skills"
              otherLabel="Another skill"
              options={tallies.skills}
              chosen={skill}
              complete={complete}
              onToggle={toggleSkill}
            />
            <FilterGroup
              title="Location"
              otherLabel="Another place"
              options={tallies.locations}
              chosen={location ? [location] : []}
              complete={complete}
              onToggle={(name, on) => onChange({ location: on ? name : undefined })}
            />
          </>
        )}
      </Loaded>
    </Sheet>
  );
}
