import { counted } from '@rung/shared/core';
import type { SkillDemand } from '@rung/shared/matching';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { go } from '@/lib/navigation';
import { useSkillsInDemand } from '@/lib/presence';
import { useMember } from '@/lib/session';
import { BarChart, Button, Card, Loaded, SectionHeading, SegmentedTabs, Text } from '../kit';

function DemandChart({
  demand: { skills, vacancyCount },
  fieldId,
}: {
  demand: SkillDemand;
  fieldId: string;
}): ReactElement {
  if (skills.length === 0)
    return (
      <Card>
        <Text tone="muted">
          No open job is near this field just now. Its skills will appear here when one is.
        </Text>
      </Card>
    );
  const held = skills.filter(({ shown }) => shown).length;
  return (
    <Card>
      <Text variant="strong">
        Your profile shows {held} of the {skills.length} most asked for
      </Text>
      <Text variant="caption">In {counted(vacancyCount, 'open job')} near this field.</Text>
      <BarChart
        label="Jobs that ask for each skill"
        max={vacancyCount}
        points={skills.map(({ name, count, shown }) => ({
          label: shown ? `${name} · on your profile` : name,
          value: count,
          tone: shown ? 'success' : 'muted',
        }))}
      />
      {held < skills.length && (
        <Button
          label="Add the skills that you have"
          variant="tinted"
          size="small"
          className="mt-2 self-start"
          onPress={() => go('ProfileEditor', { fieldId })}
        />
      )}
    </Card>
  );
}

function FieldDemand({ fieldId }: { fieldId: string }): ReactElement {
  return (
    <Loaded read={useSkillsInDemand(fieldId)} skeletonRows={1}>
      {(demand) => <DemandChart demand={demand} fieldId={fieldId} />}
    </Loaded>
  );
}

export function SkillsInDemand(): ReactElement | null {
  const { fields } = useMember();
  const [chosenId, setChosenId] = useState<string>();
  const field = fields.find(({ id }) => id === chosenId) ?? fields[0];
  if (!field) return null;
  return (
    <View className="gap-2">
      <SectionHeading title="Skills in demand" />
      {fields.length > 1 && (
        <SegmentedTabs
          label="Field"
          options={fields.map(({ id, name }) => ({ value: id, label: name }))}
          value={field.id}
          onChange={setChosenId}
        />
      )}
      <FieldDemand fieldId={field.id} />
    </View>
  );
}
