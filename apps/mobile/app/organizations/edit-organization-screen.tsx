import type { Organization } from '@rung/shared/organizations';
import type { ReactElement } from 'react';
import { Button, Loaded, Screen } from '@/components/kit';
import { AdminsOnly } from '@/components/organizations/admins-only';
import { OrganizationFields, useOrganizationForm } from '@/components/organizations/organization-fields';
import { askToConfirm, toast } from '@/lib/feedback';
import { goBack } from '@/lib/navigation';
import { useOrganization, useOrganizationWrite } from '@/lib/organizations';
import { useMember } from '@/lib/session';

const TITLE = 'Edit organization';
const RENAME_WARNING = 'A new name loses the Verified mark.';

function Editor({ organization }: { organization: Organization }): ReactElement {
  const { control, submit, formState } = useOrganizationForm(organization);
  const update = useOrganizationWrite('update');
  const save = submit(async ({ name }, body) => {
    const losesMark = organization.verified && name !== organization.name;
    const question = { title: `Rename to ${name}?`, message: RENAME_WARNING, confirmLabel: 'Rename' };
    if (losesMark && !(await askToConfirm(question))) return;
    await update.submit({ params: { id: organization.id }, body });
    toast('Saved.');
    goBack();
  });
  return (
    <Screen
      width="narrow"
      title={TITLE}
      footer={<Button label="Save" className="flex-1" loading={formState.isSubmitting} onPress={save} />}
    >
      <OrganizationFields control={control} nameHint={organization.verified ? RENAME_WARNING : undefined} />
    </Screen>
  );
}

export default function EditOrganizationScreen({ orgId }: { orgId: string }): ReactElement {
  const read = useOrganization(orgId);
  const { id } = useMember();
  if (read.data?.adminIds.includes(id)) return <Editor organization={read.data} />;
  return (
    <Screen width="narrow" title={TITLE}>
      <Loaded read={read}>{({ name }) => <AdminsOnly name={name} />}</Loaded>
    </Screen>
  );
}
