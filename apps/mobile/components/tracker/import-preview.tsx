import { counted, formatCalendarDate } from '@rung/shared/core';
import {
  IMPORT_STAGE_LABELS,
  OPPORTUNITY_STATUS_LABELS,
  type ImportRemark,
  type ImportStage,
  type TrackerImport,
} from '@rung/shared/opportunities';
import type { RowProblem } from '@rung/shared/tables';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Banner, STATUS_TONES, StatusPill, Text } from '@/components/kit';
import { optionsFrom, Select } from '@/components/kit/fields';
import { RowProblems } from '@/components/tables/row-problems';
import { RecordSection } from './record-section';

const FEW_STAGES = 6;

interface StageMappingProps {
  stages: TrackerImport['stages'];
  /** What the member has said so far. */
  chosen: Record<string, ImportStage>;
  onChoose: (name: string, stage: ImportStage) => void;
}

export function StageMapping({ stages, chosen, onChoose }: StageMappingProps): ReactElement | null {
  const [showsAll, setShowsAll] = useState(stages.length <= FEW_STAGES);
  if (stages.length === 0) return null;
  const asked = stages.filter(({ name, stage }) => !stage || name in chosen);
  const known = stages.filter((stage) => !asked.includes(stage));
  return (
    <RecordSection
      title="Stages"
      action={
        !showsAll &&
        known.length > 0 && {
          label: 'Show all',
          spokenLabel: 'Show all stages',
          icon: 'chevron-down',
          onPress: () => setShowsAll(true),
        }
      }
    >
      {stages.some(({ stage }) => !stage) && (
        <Banner tone="warning" message="Say what the marked stages mean, or their rows are skipped." />
      )}
      {(showsAll ? [...asked, ...known] : asked).map(({ name, rows, stage }) => (
        <View key={name} className="flex-row items-center gap-3">
          <View className="w-1/3">
            <Text variant="label">{name}</Text>
            <Text variant="small">{counted(rows, 'row')}</Text>
          </View>
          <View className="flex-1">
            <Select
              label={`Stage ${name}`}
              options={optionsFrom(IMPORT_STAGE_LABELS)}
              value={stage}
              invalid={!stage}
              onChange={(meaning) => onChoose(name, meaning)}
            />
          </View>
        </View>
      ))}
      {!showsAll && known.length > 0 && (
        <Text variant="caption">Understood: {known.map(({ name }) => name).join(', ')}</Text>
      )}
    </RecordSection>
  );
}

export function ImportSample({
  preview: { sample, created },
}: {
  preview: TrackerImport;
}): ReactElement | null {
  if (created === 0) return null;
  return (
    <RecordSection title={`${counted(created, 'job')} to add`}>
      {sample.map(({ title, organization, status, appliedOn }, place) => (
        <View key={place} className="flex-row items-center gap-3">
          <View className="flex-1">
            <Text variant="strong">{title}</Text>
            <Text variant="caption">
              {[organization, appliedOn && formatCalendarDate(appliedOn)].filter(Boolean).join(' · ')}
            </Text>
          </View>
          <StatusPill label={OPPORTUNITY_STATUS_LABELS[status]} tone={STATUS_TONES[status]} />
        </View>
      ))}
      {created > sample.length && (
        <Text variant="caption">and {(created - sample.length).toLocaleString('en-US')} more</Text>
      )}
    </RecordSection>
  );
}

const withFile = (remarks: ImportRemark[]): RowProblem[] =>
  remarks.map(({ row, cause, file }) => ({ row, cause: file ? `${file}: ${cause}` : cause }));

export function ImportRemarks({ result: { problems, warnings } }: { result: TrackerImport }): ReactElement {
  return (
    <>
      <RowProblems title={`${counted(problems.length, 'row')} skipped`} problems={withFile(problems)} />
      <RowProblems title="Not readable, so kept in the notes" problems={withFile(warnings)} />
    </>
  );
}
