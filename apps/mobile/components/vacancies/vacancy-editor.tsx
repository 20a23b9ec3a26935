import { appLinks } from '@rung/shared/links';
import type { Organization } from '@rung/shared/organizations';
import type { Vacancy } from '@rung/shared/vacancies';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import {
  Banner,
  Button,
  IconButton,
  Screen,
  ScreenHeading,
  SectionHeading,
  Sheet,
  Text,
} from '@/components/kit';
import { FormError } from '@/components/kit/fields';
import { clearDraft, readDraft } from '@/lib/drafts';
import { toast } from '@/lib/feedback';
import { useSchemaForm } from '@/lib/forms';
import { go, goBack, openPath } from '@/lib/navigation';
import { switchOrganization } from '@/lib/organizations';
import { useWide } from '@/lib/theme';
import { adBody, adForm, useVacancyWrite, type AdValues } from '@/lib/vacancies';
import { AdFields } from './ad-fields';
import { AdPreview } from './ad-preview';

interface VacancyEditorProps {
  title: string;
  organization: Organization;
  /** Left out for a vacancy that is not saved yet. */
  stored?: Vacancy;
  initial: AdValues;
  draftKey: string;
  /** Beside the title. */
  action?: ReactNode;
  /** Above the form. */
  intro?: ReactNode;
}

export function VacancyEditor({
  title,
  organization,
  stored,
  initial,
  draftKey,
  action,
  intro,
}: VacancyEditorProps): ReactElement {
  const form = useSchemaForm(adForm, { defaultValues: initial, draftKey });
  const { control, formState } = form;
  const create = useVacancyWrite('create');
  const update = useVacancyWrite('update');
  const publish = useVacancyWrite('publish');
  const wide = useWide();
  const [restored, setRestored] = useState(() => readDraft(draftKey) !== undefined);
  const [previewing, setPreviewing] = useState(false);
  const [publishing, setPublishing] = useState(false);
  // If publishing is refused, the draft has been made, and the next try must not make another.
  const savedId = useRef(stored?.id);
  const isDraft = (stored?.status ?? 'draft') === 'draft';

  function save(andPublish: boolean): void {
    setPublishing(andPublish);
    form.submit(async ({ title: name }, typed) => {
      const body = adBody(typed);
      const { id } = await (savedId.current
        ? update.submit({ params: { id: savedId.current }, body })
        : create.submit({ body: { ...body, orgId: organization.id } }));
      savedId.current = id;
      if (andPublish) await publish.submit({ params: { id } });
      switchOrganization(organization.id);
      toast(andPublish ? `${name} is published.` : 'Saved.');
      if (andPublish) openPath(appLinks.matches(id));
      else if (isDraft) go('Vacancies', { status: 'draft' });
      else goBack();
    })();
  }

  function discard(): void {
    form.reset(initial);
    clearDraft(draftKey);
    setRestored(false);
  }

  const busy = (whenPublishing: boolean): { loading: boolean; disabled: boolean } => ({
    loading: formState.isSubmitting && publishing === whenPublishing,
    disabled: formState.isSubmitting,
  });
  const hasFieldErrors = Object.keys(formState.errors).some((name) => name !== 'root');
  const footer = (
    <View className="flex-1 gap-2">
      <FormError control={control} />
      {hasFieldErrors && (
        <Text variant="caption" tone="danger">
          Not saved: check the fields marked in red.
        </Text>
      )}
      <View className="flex-row items-center gap-2">
        {!wide && (
          <IconButton label="Preview" icon="eye-outline" tone="accent" onPress={() => setPreviewing(true)} />
        )}
        <Button
          label={isDraft ? 'Save draft' : 'Save changes'}
          variant={isDraft ? 'secondary' : 'primary'}
          className="flex-1"
          {...busy(false)}
          onPress={() => save(false)}
        />
        {isDraft && <Button label="Publish" className="flex-1" {...busy(true)} onPress={() => save(true)} />}
      </View>
    </View>
  );
  const preview = <AdPreview control={control} organization={organization} stored={stored} />;

  return (
    <View className="flex-1 flex-row">
      <Screen footer={footer}>
        <ScreenHeading eyebrow={organization.name} title={title} action={action} />
        {intro}
        {restored && (
          <Banner
            icon="time"
            message="These are the changes that you had not saved."
            action={{ label: 'Discard', onPress: discard }}
          />
        )}
        <AdFields form={form} orgId={organization.id} questionsLocked={stored?.questionsLocked ?? false} />
      </Screen>
      {wide ? (
        <View className="w-[44%] max-w-[640px] border-l border-line">
          <ScrollView tabIndex={0} contentContainerClassName="gap-3 p-4">
            <SectionHeading title="Live preview" />
            {preview}
          </ScrollView>
        </View>
      ) : (
        <Sheet title="Preview" open={previewing} onClose={() => setPreviewing(false)}>
          {preview}
        </Sheet>
      )}
    </View>
  );
}
