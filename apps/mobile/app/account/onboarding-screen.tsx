import { AUDIENCES, MAX_FIELDS, MAX_INTERESTS, memberRoutes, onboardingInput } from '@rung/shared/profiles';
import { useState, type ReactElement } from 'react';
import { AUDIENCE_CHOICES } from '@/components/account/audiences';
import { WelcomeFrame } from '@/components/account/welcome-frame';
import { StartFromCv } from '@/components/cvs/start-from-cv';
import { Button, ProgressBar } from '@/components/kit';
import { ChoiceField, FormError, TagsField, TextField } from '@/components/kit/fields';
import { call } from '@/lib/api';
import { useSchemaForm } from '@/lib/forms';
import { useKeepArrival } from '@/lib/jobs/arrival';
import { signOut, updateMember } from '@/lib/session';
import { suggestFields } from '@/lib/vocabulary';

const AUDIENCE_OPTIONS = AUDIENCES.map((value) => ({ value, ...AUDIENCE_CHOICES[value] }));

export default function OnboardingScreen(): ReactElement {
  const [step, setStep] = useState<1 | 2>(1);
  const { control, submit, trigger, setValue, formState } = useSchemaForm(onboardingInput, {
    defaultValues: { displayName: '', headline: '', fields: [], interests: [], audience: 'seeker' },
    draftKey: 'onboarding',
  });
  useKeepArrival();
  const next = async (): Promise<void> => {
    if (await trigger(['displayName', 'headline'], { shouldFocus: true })) setStep(2);
  };
  const finish = submit(async (body) => updateMember(await call(memberRoutes.onboard, { body })));
  const progress = <ProgressBar label={`Step ${step} of 2`} fraction={step / 2} />;

  if (step === 1)
    return (
      <WelcomeFrame key={step} tall title="About you" subtitle="You can change all of this later.">
        {progress}
        <StartFromCv
          onRead={({ displayName, headline }) => {
            if (displayName) setValue('displayName', displayName, { shouldValidate: true });
            if (headline) setValue('headline', headline);
          }}
        />
        <TextField
          control={control}
          name="displayName"
          label="Display name"
          autoComplete="name"
          autoCapitalize="words"
        />
        <TextField
          control={control}
          name="headline"
          label="Headline"
          optional
          placeholder="What you do, in a line"
        />
        <ChoiceField
          control={control}
          name="audience"
          label="What brings you here?"
          as="list"
          options={AUDIENCE_OPTIONS}
        />
        <Button label="Continue" onPress={next} />
        <Button label="Sign out" variant="ghost" onPress={signOut} />
      </WelcomeFrame>
    );
  return (
    <WelcomeFrame key={step} tall title="Your work" subtitle="We use this to suggest jobs and people.">
      {progress}
      <TagsField
        control={control}
        name="fields"
        label="Professional fields"
        limit={MAX_FIELDS}
        suggest={suggestFields}
        placeholder="Nursing, Carpentry, Data Analysis"
        hint="Add at least one. Each gets its own tab on your profile."
      />
      <TagsField
        control={control}
        name="interests"
        label="Interests"
        optional
        limit={MAX_INTERESTS}
        placeholder="Public health, Renewable energy"
      />
      <FormError control={control} />
      <Button label="Finish" loading={formState.isSubmitting} onPress={finish} />
      <Button label="Back" variant="ghost" onPress={() => setStep(1)} />
    </WelcomeFrame>
  );
}
