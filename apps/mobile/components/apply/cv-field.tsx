import { cvExportRoutes, cvRoutes, type SavedCv } from '@rung/shared/cvs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/kit';
import { FieldFrame, FileRow } from '@/components/kit/fields';
import { useWrite } from '@/lib/api';
import { showActions } from '@/lib/feedback';
import { isPickedFile, pickDocument, saveFile } from '@/lib/files';
import type { ChosenCv } from '@/lib/jobs';

interface CvFieldProps {
  cvs: SavedCv[];
  /** The field that "Use my profile" makes a CV of. */
  fieldId: string;
  value: ChosenCv | null;
  onChange: (cv: ChosenCv | null) => void;
}

export function CvField({ cvs, fieldId, value, onChange }: CvFieldProps): ReactElement {
  const fromProfile = useWrite(cvExportRoutes.keep, {
    invalidates: [cvRoutes.mine.path],
    onSuccess: (cv) => onChange(cv),
  });
  const url = value && !isPickedFile(value) ? value.url : undefined;
  const others = cvs.filter((cv) => cv.url !== url);
  const small = { variant: 'secondary', size: 'small' } as const;

  async function attach(): Promise<void> {
    const file = await pickDocument();
    if (file) onChange(file);
  }
  const chooseAnother = (): void =>
    showActions(
      'Your CVs',
      others.map((cv) => ({ label: cv.name, icon: 'document-text-outline', onPress: () => onChange(cv) })),
    );

  return (
    <FieldFrame label="CV" optional hint={value ? undefined : 'A PDF or DOCX of up to 10 MB.'}>
      {value && (
        <FileRow
          name={value.name}
          onOpen={url ? () => saveFile(url) : undefined}
          onRemove={() => onChange(null)}
        />
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button {...small} label="Attach a file" icon="attach" onPress={attach} />
        <Button
          {...small}
          label="Use my profile"
          spokenLabel="Use my profile as the CV"
          icon="person-outline"
          loading={fromProfile.isPending}
          onPress={() => fromProfile.send({ params: { id: fieldId } })}
        />
        {others.length > 0 && (
          <Button {...small} label="My other CVs" icon="documents-outline" onPress={chooseAnother} />
        )}
      </View>
    </FieldFrame>
  );
}
