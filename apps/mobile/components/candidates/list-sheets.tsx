import { type Candidate, type CandidateList, candidateListInput } from '@rung/shared/candidates';
import { counted } from '@rung/shared/core';
import type { ReactElement } from 'react';
import { useCandidateLists, useListWrite } from '@/lib/candidates';
import { useSchemaForm } from '@/lib/forms';
import { Button, Loaded, Sheet } from '../kit';
import { FormError, SwitchRow, TextField } from '../kit/fields';

interface ListSheetProps {
  orgId: string;
  onClose: () => void;
}

/** Names a new list, or renames the one that it is given. */
export function ListNameSheet({
  orgId,
  list,
  onClose,
}: ListSheetProps & { list?: CandidateList }): ReactElement {
  const create = useListWrite('create', orgId);
  const rename = useListWrite('rename', orgId);
  const { control, submit, formState } = useSchemaForm(candidateListInput, {
    defaultValues: { name: list?.name ?? '' },
  });
  const save = submit(async (body) => {
    await (list
      ? rename.submit({ params: { id: list.id }, body })
      : create.submit({ params: { orgId }, body }));
    onClose();
  });
  return (
    <Sheet
      title={list ? 'Rename list' : 'New list'}
      onClose={onClose}
      footer={<Button label="Save" className="flex-1" loading={formState.isSubmitting} onPress={save} />}
    >
      <TextField control={control} name="name" label="Name" autoFocus onSubmitEditing={save} />
      <FormError control={control} />
    </Sheet>
  );
}

export function AddToListSheet({
  orgId,
  candidate,
  onClose,
}: ListSheetProps & { candidate: Candidate }): ReactElement {
  const { userId, fieldId, listIds } = candidate;
  const lists = useCandidateLists(orgId);
  const create = useListWrite('create', orgId);
  const add = useListWrite('add', orgId);
  const drop = useListWrite('drop', orgId);
  const { control, submit, reset, formState } = useSchemaForm(candidateListInput, {
    defaultValues: { name: '' },
  });
  const addToNew = submit(async (body) => {
    const { id } = await create.submit({ params: { orgId }, body });
    await add.submit({ params: { id, userId }, query: { fieldId } });
    reset();
  });
  return (
    <Sheet title="Add to list" onClose={onClose}>
      <Loaded read={lists} skeletonRows={1}>
        {({ items }) =>
          items.map(({ id, name, size }) => (
            <SwitchRow
              key={id}
              label={name}
              hint={counted(size, 'candidate')}
              value={listIds.includes(id)}
              onChange={(on) =>
                on
                  ? add.send({ params: { id, userId }, query: { fieldId } })
                  : drop.send({ params: { id, userId } })
              }
            />
          ))
        }
      </Loaded>
      <TextField control={control} name="name" label="New list" onSubmitEditing={addToNew} />
      <FormError control={control} />
      <Button label="Create and add" variant="tinted" loading={formState.isSubmitting} onPress={addToNew} />
    </Sheet>
  );
}
