import { notificationRoutes } from '@rung/shared/notifications';
import { usePagedRead, useRead, useWrite, type PagedReadOf, type Write } from '../api';

const invalidates = ['/notifications'];

export function useNotices(): PagedReadOf<typeof notificationRoutes.list> {
  return usePagedRead(notificationRoutes.list, {}, { staleTime: 0 });
}

export function useUnreadNoticeCount(): number | undefined {
  return useRead(notificationRoutes.unread).data?.count;
}

export function useReadNotice(): Write<typeof notificationRoutes.read> {
  return useWrite(notificationRoutes.read, { invalidates });
}

export function useReadAllNotices(): Write<typeof notificationRoutes.readAll> {
  return useWrite(notificationRoutes.readAll, { invalidates });
}
