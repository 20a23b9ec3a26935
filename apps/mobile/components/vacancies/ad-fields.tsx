import { EMPLOYMENT_TYPE_LABELS, MAX_AD_TEXT, MAX_FIELD_TAGS } from '@rung/shared/vacancies';
import type { ReactElement } from 'react';
import { QuestionsEditor } from '@/components/hiring/questions-editor';
import {
  ChoiceField,
  DateTimeField,
  NumberField,
  optionsFrom,
  SwitchField,
  TagsField,
  TextField,
} from '@/components/kit/fields';
import { completeFilter } from '@/lib/jobs';
import { suggestTags } from '@/lib/vocabulary';
import type { AdForm } from '@/lib/vacancies';
import { FormSection } from './form-section';
import { PaySection } from './pay-section';
import { SkillsSection } from './skills-section';

const TYPE_OPTIONS = optionsFrom(EMPLOYMENT_TYPE_LABELS);

interface AdFieldsProps {
  form: AdForm;
  orgId: string;
  questionsLocked: boolean;
}

export function AdFields({ form, orgId, questionsLocked }: AdFieldsProps): ReactElement {
  const { control } = form;
  return (
    <>
      <FormSection title="The job">
        <TextField
          control={control}
          name="title"
          label="Job title"
          placeholder="Registered Nurse"
          autoCapitalize="words"
        />
        <TagsField
          control={control}
          name="fieldTags"
          label="Fields"
          optional
          limit={MAX_FIELD_TAGS}
          suggest={suggestTags}
          hint="Members in these fields get it as a suggestion."
        />
        <TextField
          control={control}
          name="location"
          label="Location"
          suggest={(typed) => completeFilter('location', typed)}
        />
        <SwitchField control={control} name="remote" label="Can be done remotely" />
        <ChoiceField control={control} name="type" label="Employment type" options={TYPE_OPTIONS} />
      </FormSection>
      <FormSection title="The ad">
        <TextField
          control={control}
          name="description"
          label="Description"
          lines={7}
          limit={MAX_AD_TEXT}
          hint="Start a line with a dash to make a bullet."
        />
        <TextField
          control={control}
          name="requirements"
          label="Requirements"
          optional
          lines={4}
          limit={MAX_AD_TEXT}
        />
      </FormSection>
      <PaySection form={form} />
      <SkillsSection form={form} orgId={orgId} />
      <FormSection title="Applications">
        <NumberField
          control={control}
          name="replyDays"
          label="Days to reply"
          hint="Applicants see this promise, and we remind you before it passes."
        />
        <DateTimeField
          control={control}
          name="closesAt"
          label="Closing time"
          optional
          hint="It closes by itself at this time, in your time zone."
        />
        <QuestionsEditor control={control} name="questions" locked={questionsLocked} />
      </FormSection>
    </>
  );
}
