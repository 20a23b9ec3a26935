import { cvExportRoutes } from '@rung/shared/cvs';
import type { ProfessionalField } from '@rung/shared/profiles';
import { Fragment, useState, type ReactElement } from 'react';
import { CvCard } from '@/components/cvs/cv-card';
import { Button, Card, Divider, EmptyCard, IconRow, Loaded, Screen, SectionHeading } from '@/components/kit';
import { toastFailure } from '@/lib/api';
import { exportActions, keepAsCv, useCvs, useCvWrite } from '@/lib/cvs';
import { showActions, toast } from '@/lib/feedback';
import { pickDocument } from '@/lib/files';
import { useMember } from '@/lib/session';

export default function CvsScreen(): ReactElement {
  const { fields } = useMember();
  const cvs = useCvs();
  const make = useCvWrite(cvExportRoutes.keep);
  const [uploading, setUploading] = useState(false);

  async function upload(): Promise<void> {
    const file = await pickDocument();
    if (!file) return;
    setUploading(true);
    await keepAsCv(file).catch(toastFailure);
    setUploading(false);
  }

  const offer = ({ id, name }: ProfessionalField): void =>
    showActions(`CV for ${name}`, [
      {
        label: 'Add its PDF to My CVs',
        icon: 'add-circle-outline',
        onPress: () =>
          make
            .submit({ params: { id } })
            .then(() => toast('Added. You can attach it when you apply.'), toastFailure),
      },
      ...exportActions(id),
    ]);

  return (
    <Screen
      eyebrow="Find work"
      title="My CVs"
      subtitle="Applying attaches the field's default CV, or else the last one that you sent."
      onRefresh={cvs.refetch}
      footer={
        <Button
          label="Upload a CV"
          icon="cloud-upload-outline"
          className="flex-1"
          loading={uploading}
          onPress={upload}
        />
      }
    >
      <Loaded read={cvs}>
        {({ items }) =>
          items.length > 0 ? (
            items.map((cv) => <CvCard key={cv.id} cv={cv} />)
          ) : (
            <EmptyCard
              icon="documents-outline"
              title="No CVs yet"
              message="Upload a PDF or DOCX, or make one from a field below."
            />
          )
        }
      </Loaded>
      <SectionHeading title="Make one from your profile" />
      <Card flush>
        {fields.map((field, place) => (
          <Fragment key={field.id}>
            {place > 0 && <Divider />}
            <IconRow
              icon="sparkles-outline"
              label={field.name}
              detail="A one-column PDF, or JSON Resume"
              onPress={() => offer(field)}
            />
          </Fragment>
        ))}
      </Card>
    </Screen>
  );
}
