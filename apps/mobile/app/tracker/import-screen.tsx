import { counted } from '@rung/shared/core';
import {
  TRACKER_FILE_LIMITS,
  trackerFileRoutes,
  type ImportStage,
  type TrackerImport,
} from '@rung/shared/opportunities';
import { isSettled, type TableChoices } from '@rung/shared/tables';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Button, Card, EmptyCard, IconRow, Loaded, Screen, Text } from '@/components/kit';
import { FileRow } from '@/components/kit/fields';
import { ColumnMapping } from '@/components/tables/column-mapping';
import { ImportRemarks, ImportSample, StageMapping } from '@/components/tracker/import-preview';
import { call, useWrite } from '@/lib/api';
import { askToConfirm } from '@/lib/feedback';
import { FILE_KINDS, pickDocument, type PickedFile } from '@/lib/files';
import { go } from '@/lib/navigation';
import { deviceTimeZone, TRACKER_PATHS } from '@/lib/tracker';

const TITLE = 'Import applications';

const SOURCES = [
  {
    icon: 'grid-outline',
    label: 'Your own spreadsheet',
    detail: 'CSV or .xlsx, with a title and an organization on each row',
  },
  {
    icon: 'albums-outline',
    label: 'Another tracker',
    detail: 'Its CSV export. You can map any column or stage that is not recognised',
  },
  {
    icon: 'archive-outline',
    label: 'LinkedIn',
    detail: 'Your data archive. Only applications and saved jobs are read',
  },
] as const;

function Review({
  file,
  onDiscard,
  onDone,
}: {
  file: PickedFile;
  onDiscard: () => void;
  onDone: (result: TrackerImport) => void;
}): ReactElement {
  const [choices, setChoices] = useState<TableChoices>({});
  const [stages, setStages] = useState<Record<string, ImportStage>>({});
  const query = {
    ...choices,
    stage: Object.entries(stages).map(([name, stage]) => `${stage}=${name}`),
    timeZone: deviceTimeZone(),
  };
  const preview = useQuery({
    queryKey: ['tracker preview', file.pickedId, query],
    queryFn: () => call(trackerFileRoutes.import, { query: { ...query, preview: true }, file }),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const run = useWrite(trackerFileRoutes.import, { invalidates: TRACKER_PATHS, onSuccess: onDone });
  const { created = 0, layout } = preview.data ?? {};
  const settled = !layout || isSettled(layout);

  async function confirm(): Promise<void> {
    const unknown = preview.data?.stages.filter(({ stage }) => !stage) ?? [];
    const rows = unknown.reduce((sum, stage) => sum + stage.rows, 0);
    const question = {
      title: `Leave out ${counted(rows, 'row')}?`,
      message: `To bring every row, first choose a stage for ${unknown.map(({ name }) => `“${name}”`).join(', ')}.`,
      confirmLabel: 'Leave out',
    };
    if (rows === 0 || (await askToConfirm(question))) run.send({ query, file });
  }

  return (
    <Screen
      title={TITLE}
      subtitle="Nothing is saved until you confirm."
      footer={
        <Button
          label={created > 0 ? `Import ${counted(created, 'job')}` : 'Import'}
          className="flex-1"
          disabled={created === 0 || !settled}
          loading={run.isPending || preview.isFetching}
          onPress={confirm}
        />
      }
    >
      <FileRow name={file.name} onRemove={onDiscard} />
      <Loaded read={preview}>
        {(seen) => (
          <>
            {seen.layout && <ColumnMapping layout={seen.layout} choices={choices} onChange={setChoices} />}
            <StageMapping
              stages={seen.stages}
              chosen={stages}
              onChoose={(name, stage) => setStages({ ...stages, [name]: stage })}
            />
            {settled && <ImportSample preview={seen} />}
            {settled && <ImportRemarks result={seen} />}
            {seen.created + seen.skipped === 0 && (
              <Text tone="muted">This file has no rows below its header.</Text>
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

export default function ImportScreen(): ReactElement {
  const [file, setFile] = useState<PickedFile>();
  const [result, setResult] = useState<TrackerImport>();
  const { maxBytes, maxRows } = TRACKER_FILE_LIMITS;
  const choose = async (): Promise<void> =>
    setFile(await pickDocument([...FILE_KINDS.table, ...FILE_KINDS.archive], maxBytes));

  if (result) {
    return (
      <Screen title={TITLE}>
        <EmptyCard
          icon="checkmark-circle"
          tone="success"
          title={`${counted(result.created, 'job')} added`}
          message="Importing the same file again adds only what is new."
          action={{ label: 'See My Applications', onPress: () => go('Applications') }}
        />
        <ImportRemarks result={result} />
      </Screen>
    );
  }
  if (file) return <Review file={file} onDiscard={() => setFile(undefined)} onDone={setResult} />;
  return (
    <Screen
      title={TITLE}
      subtitle="You see what will be added before anything is saved."
      footer={
        <Button label="Choose a file" icon="cloud-upload-outline" className="flex-1" onPress={choose} />
      }
    >
      <Card flush>
        {SOURCES.map((source) => (
          <IconRow key={source.label} {...source} />
        ))}
      </Card>
      <Text variant="caption">
        Up to {counted(maxRows, 'row')} and {maxBytes / 2 ** 20} MB. From a larger LinkedIn archive, import
        the files in its Jobs folder.
      </Text>
    </Screen>
  );
}
