import { appLinks } from '@rung/shared/links';
import { entryRoutes, type NextStep, type Strength } from '@rung/shared/profiles';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { toastFailure } from '@/lib/api';
import { toastWithUndo } from '@/lib/feedback';
import { openPath } from '@/lib/navigation';
import { useProfileWrite, type ProfileField } from '@/lib/profile';
import { Button, Card, ProgressBar, Text } from '../kit';
import { DetailsSheet } from './details-sheet';
import { FieldEntrySheet } from './field-entry-sheet';

export function StrengthCard({ field, strength }: { field: ProfileField; strength: Strength }): ReactElement {
  const { fraction, next } = strength;
  const [sheet, setSheet] = useState<Exclude<NextStep['target'], 'recommendation'>>();
  const add = useProfileWrite(entryRoutes.add);
  const remove = useProfileWrite(entryRoutes.remove);
  const close = (): void => setSheet(undefined);

  async function addSkill(title: string): Promise<void> {
    const { id } = await add.submit({ params: { id: field.id }, body: { kind: 'skill', title } });
    toastWithUndo(`${title} added to ${field.name}.`, () => remove.send({ params: { id } }));
  }

  function take({ target, skill }: NextStep): void {
    if (skill) addSkill(skill).catch(toastFailure);
    else if (target === 'recommendation') openPath(appLinks.recommendations);
    else setSheet(target);
  }

  return (
    <Card>
      <View className="flex-row items-center justify-between gap-2">
        <Text variant="strong" className="shrink">
          Profile strength in {field.name}
        </Text>
        <Text variant="strong" weight="bold" tone={fraction < 1 ? 'accent' : 'success'}>
          {Math.round(fraction * 100)}%
        </Text>
      </View>
      <ProgressBar label="Profile strength" fraction={fraction} tone={fraction < 1 ? 'accent' : 'success'} />
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2 pt-1">
        <Text variant="caption" tone="body" className="grow basis-44">
          {next?.effect ?? 'This field is complete.'}
        </Text>
        {next && (
          <Button
            label={next.action}
            variant="tinted"
            size="small"
            loading={add.isPending}
            onPress={() => take(next)}
          />
        )}
      </View>
      {sheet === 'details' && <DetailsSheet onClose={close} />}
      {sheet && sheet !== 'details' && <FieldEntrySheet fieldId={field.id} kind={sheet} onClose={close} />}
    </Card>
  );
}
