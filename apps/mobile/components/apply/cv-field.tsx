import type { ReactElement } from 'react';
import { Button } from '@/components/kit';
import { FieldFrame, FileRow } from '@/components/kit/fields';
import { pickDocument } from '@/lib/files';
import type { ChosenCv } from '@/lib/jobs';

interface CvFieldProps {
  value: ChosenCv | null;
  onChange: (cv: ChosenCv | null) => void;
}

export function CvField({ value, onChange }: CvFieldProps): ReactElement {
  async function attach(): Promise<void> {
    const file = await pickDocument();
    if (file) onChange(file);
  }
  return (
    <FieldFrame label="CV" optional hint={value ? undefined : 'A PDF or DOCX of up to 10 MB.'}>
      {value && <FileRow name={value.name} onRemove={() => onChange(null)} />}
      <Button
        label="Attach a file"
        icon="attach"
        variant="secondary"
        size="small"
        className="self-start"
        onPress={attach}
      />
    </FieldFrame>
  );
}
