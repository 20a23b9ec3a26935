import { type CandidateCriteria, describeCandidateCriteria } from '@rung/shared/candidates';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  useCandidateCounts,
  useCandidateSearch,
  useCandidateSearches,
  useCandidateSearchWrite,
} from '@/lib/candidates';
import { useWide } from '@/lib/theme';
import { HideNamesSwitch } from '../hiring/hide-names-switch';
import { Button, ChipRow, ChoiceChip, SectionHeading, Text } from '../kit';
import { LiveSearchBox } from '../search/live-search-box';
import { CandidateRows, type Desk } from './candidate-rows';
import { CandidateFilterSheet, chosenFilters, describeTotal } from './filter-sheet';
import { OpenToWorkChip } from './open-to-work-chip';

function SaveButton({ orgId, criteria }: { orgId: string; criteria: CandidateCriteria }): ReactElement {
  const save = useCandidateSearchWrite('create', orgId);
  const name = describeCandidateCriteria(criteria);
  const isSaved = useCandidateSearches(orgId).data?.items.some(
    (saved) => describeCandidateCriteria(saved.criteria) === name,
  );
  if (isSaved)
    return (
      <Text variant="label" tone="success" className="py-3">
        Search saved
      </Text>
    );
  return (
    <Button
      label="Save search"
      icon="notifications-outline"
      variant="ghost"
      size="small"
      className="-mr-3"
      loading={save.isPending}
      onPress={() => save.send({ params: { orgId }, body: { criteria } })}
    />
  );
}

export function SearchPane({
  desk,
  initial = {},
}: {
  desk: Desk;
  initial?: CandidateCriteria;
}): ReactElement {
  const { orgId } = desk;
  const [criteria, setCriteria] = useState(initial);
  const [filtering, setFiltering] = useState(false);
  const wide = useWide();
  const found = useCandidateSearch(orgId, criteria);
  const counts = useCandidateCounts(orgId, criteria);
  const change = (changes: CandidateCriteria): void => setCriteria({ ...criteria, ...changes });
  const isSearching = describeCandidateCriteria(criteria) !== '';
  const filters = chosenFilters(criteria);

  const header = isSearching ? (
    <SectionHeading
      title={counts.data ? describeTotal(counts.data) : 'Candidates'}
      action={<SaveButton orgId={orgId} criteria={criteria} />}
    />
  ) : (
    <Text variant="caption" className="pt-1">
      Put a phrase in quotes, offer a choice with OR, and leave a word out with a minus: "intensive care"
      nurse OR midwife -student
    </Text>
  );

  return (
    <>
      <View className="gap-1 px-4 pt-2">
        <LiveSearchBox
          label="Search candidates"
          placeholder="Field, skill, title or certificate"
          value={criteria.q ?? ''}
          onChange={(q) => change({ q: q || undefined })}
        />
        <ChipRow scroll={!wide}>
          <ChoiceChip label="Filters" icon="options-outline" onPress={() => setFiltering(true)} />
          {filters.map(({ label, without }) => (
            <ChoiceChip
              key={label}
              selected
              label={label}
              spokenLabel={`Remove ${label}`}
              trailingIcon="close"
              onPress={() => change(without)}
            />
          ))}
          <OpenToWorkChip
            orgId={orgId}
            on={criteria.openToWork === true}
            onChange={(openToWork) => change({ openToWork })}
          />
          <HideNamesSwitch />
        </ChipRow>
      </View>
      <CandidateRows
        // Another search starts at the top of its results.
        key={JSON.stringify(criteria)}
        desk={desk}
        list={found}
        q={criteria.q}
        header={header}
        empty={{
          icon: 'search-outline',
          title: 'No candidates match',
          message: 'Try fewer words, or save this search to be told when someone matches it.',
          action:
            filters.length > 0
              ? { label: 'Clear the filters', onPress: () => setCriteria({ q: criteria.q }) }
              : undefined,
        }}
      />
      {filtering && (
        <CandidateFilterSheet
          criteria={criteria}
          counts={counts}
          onChange={change}
          onClose={() => setFiltering(false)}
        />
      )}
    </>
  );
}
