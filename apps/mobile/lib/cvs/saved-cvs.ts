import type { Page, Route } from '@rung/shared/core';
import { cvExportRoutes, cvRoutes, type SavedCv } from '@rung/shared/cvs';
import { call, invalidate, routeUrl, useRead, useWrite, type Read, type Write } from '../api';
import type { MenuAction } from '../feedback';
import { saveFile, uploadFile, type PickedFile } from '../files';

const CV_PATHS = [cvRoutes.mine.path];

export function useCvs(): Read<Page<SavedCv>> {
  return useRead(cvRoutes.mine);
}

export function useCvWrite<R extends Route>(route: R): Write<R> {
  return useWrite(route, { invalidates: CV_PATHS });
}

export async function keepAsCv(file: PickedFile): Promise<void> {
  const { url } = await uploadFile(file);
  await call(cvRoutes.add, { body: { url } });
  await invalidate(CV_PATHS);
}

export function exportActions(fieldId: string): MenuAction[] {
  const download = (route: Route): Promise<void> => saveFile(routeUrl(route, { params: { id: fieldId } }));
  return [
    { label: 'Download as PDF', icon: 'download-outline', onPress: () => download(cvExportRoutes.pdf) },
    {
      label: 'Download as JSON Resume',
      icon: 'code-slash',
      onPress: () => download(cvExportRoutes.jsonResume),
    },
  ];
}
