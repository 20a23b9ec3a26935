import {
  MAX_ORGANIZATION_DESCRIPTION,
  type Organization,
  organizationInput,
  type OrganizationInput,
} from '@rung/shared/organizations';
import type { ReactElement } from 'react';
import type { z } from 'zod';
import { Card } from '@/components/kit';
import { FormError, TextField, UploadField } from '@/components/kit/fields';
import { useSchemaForm, type SchemaForm } from '@/lib/forms';

type OrganizationForm = SchemaForm<z.input<typeof organizationInput>, OrganizationInput>;

export function useOrganizationForm(given: Partial<Organization>): OrganizationForm {
  const { id = 'new', name = '', description = '', logoUrl = null, location = null, website = null } = given;
  return useSchemaForm(organizationInput, {
    defaultValues: { name, description, logoUrl, location, website },
    draftKey: `organization/${id}`,
  });
}

export function OrganizationFields({
  control,
  nameHint,
}: Pick<OrganizationForm, 'control'> & { nameHint?: string }): ReactElement {
  return (
    <>
      <Card>
        <TextField
          control={control}
          name="name"
          label="Name"
          hint={nameHint}
          autoComplete="organization"
          autoCapitalize="words"
        />
        <TextField
          control={control}
          name="description"
          label="Description"
          optional
          lines={4}
          limit={MAX_ORGANIZATION_DESCRIPTION}
          placeholder="What you do, and what it is like to work there"
          className="mt-2"
        />
        <TextField
          control={control}
          name="location"
          label="Location"
          optional
          hint="New vacancies start with this."
          className="mt-2"
        />
        <TextField
          control={control}
          name="website"
          label="Website"
          optional
          inputMode="url"
          autoCapitalize="none"
          placeholder="example.com"
          className="mt-2"
        />
        <UploadField control={control} name="logoUrl" label="Logo" optional accept="photo" className="mt-2" />
      </Card>
      <FormError control={control} />
    </>
  );
}
