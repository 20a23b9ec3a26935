import { groupInput } from '@rung/shared/groups';
import type { ReactElement } from 'react';
import { useSchemaForm } from '@/lib/forms';
import { useGroupWrite } from '@/lib/groups';
import { go } from '@/lib/navigation';
import { Button, Sheet } from '../kit';
import { FormError, TextField } from '../kit/fields';

export function NewGroupSheet({ onClose }: { onClose: () => void }): ReactElement {
  const create = useGroupWrite('create');
  const { control, submit, formState } = useSchemaForm(groupInput, {
    defaultValues: { name: '', description: '' },
    draftKey: 'group',
  });
  const save = submit(async (body) => {
    const { id } = await create.submit({ body });
    onClose();
    go('Group', { groupId: id });
  });
  return (
    <Sheet
      title="Create a group"
      onClose={onClose}
      footer={
        <Button label="Create group" className="flex-1" loading={formState.isSubmitting} onPress={save} />
      }
    >
      <TextField control={control} name="name" label="Name" autoFocus />
      <TextField
        control={control}
        name="description"
        label="Description"
        hint="Who it is for. Any member can read and join it."
        optional
        lines={3}
      />
      <FormError control={control} />
    </Sheet>
  );
}
