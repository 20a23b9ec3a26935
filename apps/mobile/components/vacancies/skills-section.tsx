import { counted } from '@rung/shared/core';
import type { FitCounts } from '@rung/shared/matching';
import { MAX_WANTED_SKILLS } from '@rung/shared/vacancies';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Banner, ChipRow, ChoiceChip, Text } from '@/components/kit';
import { NumberField, TagsField } from '@/components/kit/fields';
import { suggestSkills } from '@/lib/vocabulary';
import { useAdAdvice, type AdForm } from '@/lib/vacancies';
import { FormSection } from './form-section';

const MOST_TYPICAL = 6;

function Proposed({
  caption,
  names,
  onPick,
}: {
  caption: string;
  names: string[];
  onPick: (names: string[]) => void;
}): ReactElement | null {
  if (names.length === 0) return null;
  return (
    <View className="-mt-2">
      <Text variant="small">{caption}</Text>
      <ChipRow>
        {names.map((name) => (
          <ChoiceChip
            key={name}
            label={name}
            spokenLabel={`Add ${name}`}
            icon="add"
            onPress={() => onPick([name])}
          />
        ))}
        {names.length > 2 && (
          <ChoiceChip label="Add all" icon="checkmark-done" onPress={() => onPick(names)} />
        )}
      </ChipRow>
    </View>
  );
}

function FitBanner(fits: FitCounts): ReactElement {
  const fitting = fits.strong + fits.good;
  const grades = Object.entries(fits).filter(([, count]) => count > 0);
  return (
    <Banner
      icon="people"
      tone={fitting > 0 ? 'success' : 'muted'}
      title={fitting > 0 ? `${counted(fitting, 'member fits', 'members fit')} this ad` : 'No close fits yet'}
      message={
        grades.map(([grade, count]) => counted(count, `${grade} match`, `${grade} matches`)).join(', ') ||
        'Try a more common title, or add a field.'
      }
    />
  );
}

export function SkillsSection({
  form: { control, setValue },
  orgId,
}: {
  form: AdForm;
  orgId: string;
}): ReactElement {
  const [mustHave = [], niceToHave = [], minYears] = useWatch({
    control,
    name: ['mustHave', 'niceToHave', 'minYears'],
  });
  const { proposal, fits } = useAdAdvice(control, orgId);
  const chosen = new Set([...mustHave, ...niceToHave].map((name) => name.toLowerCase()));
  const unchosen = (names: string[] = []): string[] =>
    names.filter((name) => !chosen.has(name.toLowerCase()));
  const addMustHave = (names: string[]): void => setValue('mustHave', [...mustHave, ...names]);
  const addNiceToHave = (names: string[]): void => setValue('niceToHave', [...niceToHave, ...names]);
  const years = minYears === null ? proposal?.minYears : null;
  const skills = { control, optional: true, limit: MAX_WANTED_SKILLS, suggest: suggestSkills };

  return (
    <FormSection title="Who fits">
      <TagsField {...skills} name="mustHave" label="Must-have skills" />
      <Proposed caption="From your ad" names={unchosen(proposal?.mustHave)} onPick={addMustHave} />
      <TagsField {...skills} name="niceToHave" label="Nice-to-have skills" />
      <Proposed caption="From your ad" names={unchosen(proposal?.niceToHave)} onPick={addNiceToHave} />
      <Proposed
        caption="Usual for this title"
        names={unchosen(proposal?.typical).slice(0, MOST_TYPICAL)}
        onPick={addNiceToHave}
      />
      <NumberField control={control} name="minYears" label="Minimum years of experience" optional />
      {years ? (
        <Proposed
          caption="From your ad"
          names={[counted(years, 'year')]}
          onPick={() => setValue('minYears', years)}
        />
      ) : null}
      {fits && <FitBanner {...fits} />}
    </FormSection>
  );
}
