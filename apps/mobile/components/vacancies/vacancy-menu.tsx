import { publicLinks } from '@rung/shared/links';
import type { VacancySummary } from '@rung/shared/vacancies';
import { useState, type ReactElement } from 'react';
import { CloseVacancySheet } from '@/components/hiring/close-vacancy-sheet';
import { IconButton } from '@/components/kit';
import { askToConfirm, showActions, toast } from '@/lib/feedback';
import { shareLink } from '@/lib/files';
import { go } from '@/lib/navigation';
import { switchOrganization } from '@/lib/organizations';
import { useVacancyWrite } from '@/lib/vacancies';

interface VacancyMenuProps {
  vacancy: VacancySummary;
  /** Given by the editor, which has its own buttons for editing and publishing. */
  editor?: { onDeleted: () => void };
}

/** Everything that an admin can do with a vacancy in its present status. */
export function VacancyMenu({ vacancy, editor }: VacancyMenuProps): ReactElement {
  const { id, orgId, title, status } = vacancy;
  const params = { id };
  const [closing, setClosing] = useState<VacancySummary>();
  const publish = useVacancyWrite('publish', () => toast(`${title} is published.`));
  const reopen = useVacancyWrite('reopen', () => toast(`${title} is open again.`));
  const remove = useVacancyWrite('remove', () => {
    toast('Draft deleted.');
    editor?.onDeleted();
  });

  async function deleteDraft(): Promise<void> {
    const question = { title: `Delete ${title}?`, message: 'This cannot be undone.', confirmLabel: 'Delete' };
    if (await askToConfirm({ ...question, destructive: true })) remove.send({ params });
  }

  function duplicate(): void {
    switchOrganization(orgId);
    go('NewVacancy', { copyOf: id });
  }

  const open = (): void =>
    showActions(title, [
      !editor && {
        label: 'Edit',
        icon: 'create-outline',
        onPress: () => go('EditVacancy', { vacancyId: id }),
      },
      !editor &&
        status === 'draft' && {
          label: 'Publish',
          icon: 'megaphone-outline',
          onPress: () => publish.send({ params }),
        },
      {
        label: 'See it as members do',
        icon: 'eye-outline',
        onPress: () => go('JobDetail', { vacancyId: id }),
      },
      status === 'open' && {
        label: 'Share the public page',
        icon: 'share-outline',
        onPress: () => shareLink(publicLinks.job(id), title),
      },
      { label: 'Duplicate', icon: 'copy-outline', onPress: duplicate },
      status === 'open' && {
        label: 'Close vacancy',
        icon: 'lock-closed-outline',
        onPress: () => setClosing(vacancy),
      },
      status === 'closed' && {
        label: 'Reopen',
        icon: 'lock-open-outline',
        onPress: () => reopen.send({ params }),
      },
      status === 'draft' && {
        label: 'Delete draft',
        icon: 'trash-outline',
        destructive: true,
        onPress: deleteDraft,
      },
    ]);

  return (
    <>
      <IconButton label={`More for ${title}`} icon="ellipsis-horizontal" onPress={open} />
      {closing && <CloseVacancySheet vacancy={closing} onClose={() => setClosing(undefined)} />}
    </>
  );
}
