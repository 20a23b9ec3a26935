import { entryRoutes, type Entry } from '@rung/shared/profiles';
import { toastFailure } from '@/lib/api';
import { askToConfirm, showActions, toast, type MenuAction } from '@/lib/feedback';
import { swappedIds, useProfileWrite, type ProfileField } from '@/lib/profile';

/** Gives the function that opens an entry's menu. */
export function useEntryMenu(
  field: ProfileField,
  fields: ProfileField[],
  onEdit: (entry: Entry) => void,
): (entry: Entry) => void {
  const reorder = useProfileWrite(entryRoutes.reorder);
  const copy = useProfileWrite(entryRoutes.copy);
  const remove = useProfileWrite(entryRoutes.remove);

  return (entry) => {
    const params = { id: entry.id };
    const alike = field.entries.filter(({ kind }) => kind === entry.kind);
    const place = alike.indexOf(entry);

    const move = (label: string, icon: MenuAction['icon'], other: Entry | undefined): MenuAction | false =>
      other !== undefined && {
        label,
        icon,
        onPress: () =>
          reorder.send({
            params: { id: field.id },
            body: { ids: swappedIds(field.entries, entry.id, other.id) },
          }),
      };
    const copyTo = ({ id: fieldId, name }: ProfileField): MenuAction => ({
      label: `Copy to ${name}`,
      icon: 'copy-outline',
      onPress: () =>
        copy.submit({ params, body: { fieldId } }).then(() => toast(`Copied to ${name}.`), toastFailure),
    });
    async function confirmRemoval(): Promise<void> {
      const question = { title: `Delete ${entry.title}?`, confirmLabel: 'Delete', destructive: true };
      if (entry.kind === 'skill' || (await askToConfirm(question))) remove.send({ params });
    }

    showActions(entry.title, [
      { label: 'Edit', icon: 'create-outline', onPress: () => onEdit(entry) },
      move('Move up', 'arrow-up', alike[place - 1]),
      move('Move down', 'arrow-down', alike[place + 1]),
      ...fields.filter(({ id }) => id !== field.id).map(copyTo),
      { label: 'Delete', icon: 'trash-outline', destructive: true, onPress: confirmRemoval },
    ]);
  };
}
