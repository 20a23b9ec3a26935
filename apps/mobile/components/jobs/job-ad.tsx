import type { Vacancy } from '@rung/shared/vacancies';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, Chip, ChipRow, Prose, SectionHeading, Text } from '@/components/kit';

function Names({ title, names }: { title: string; names: string[] }): ReactElement | null {
  if (names.length === 0) return null;
  return (
    <View className="mt-1 gap-1.5">
      <Text variant="label">{title}</Text>
      <ChipRow>
        {names.map((name) => (
          <Chip key={name} label={name} />
        ))}
      </ChipRow>
    </View>
  );
}

/** The ad in the employer's own words. */
export function JobAd({ job }: { job: Vacancy }): ReactElement {
  const { description, requirements, fieldTags, mustHave, niceToHave } = job;
  return (
    <>
      {(description !== '' || fieldTags.length > 0) && (
        <Card>
          <SectionHeading title="About the job" />
          {description ? <Prose text={description} /> : null}
          <Names title="Fields" names={fieldTags} />
        </Card>
      )}
      {(requirements !== '' || mustHave.length + niceToHave.length > 0) && (
        <Card>
          <SectionHeading title="Requirements" />
          {requirements ? <Prose text={requirements} /> : null}
          <Names title="Must have" names={mustHave} />
          <Names title="Nice to have" names={niceToHave} />
        </Card>
      )}
    </>
  );
}
