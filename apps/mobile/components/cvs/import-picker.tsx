import type { ReactElement } from 'react';
import { toastFailure } from '@/lib/api';
import { keepAsCv, useCvReader, type ImportReview } from '@/lib/cvs';
import type { PickedFile } from '@/lib/files';
import { goInstead } from '@/lib/navigation';
import { Banner, Button, Card, Divider, IconRow, Screen } from '../kit';

function keep(file: PickedFile): Promise<void> {
  return keepAsCv(file).then(() => goInstead('Cvs'), toastFailure);
}

export function ImportPicker({ onRead }: { onRead: (review: ImportReview) => void }): ReactElement {
  const { pick, reading, failure } = useCvReader(onRead);
  const keepable = failure?.keepable;
  return (
    <Screen
      eyebrow="Profile"
      title="Import a CV"
      subtitle="Rung reads your jobs, skills and qualifications. You check them before anything is saved."
      footer={
        <Button
          label={reading ? 'Reading your file' : 'Choose a file'}
          icon="cloud-upload-outline"
          className="flex-1"
          loading={reading}
          onPress={pick}
        />
      }
    >
      {failure && (
        <Banner
          tone="danger"
          icon="alert-circle"
          message={failure.message}
          action={keepable && { label: 'Keep it as a CV anyway', onPress: () => keep(keepable) }}
        />
      )}
      <Card flush>
        <IconRow
          icon="document-text-outline"
          label="A CV as PDF or Word"
          detail="Up to 10 MB, with real text rather than a scan."
        />
        <Divider />
        <IconRow
          icon="archive-outline"
          label="LinkedIn's archive"
          detail="The .zip from Settings, Data privacy, Get a copy of your data. Its messages and contacts are never read."
        />
        <Divider />
        <IconRow icon="code-slash" label="JSON Resume" detail="In the current format or an older one." />
      </Card>
    </Screen>
  );
}
