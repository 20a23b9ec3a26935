import type { Notice } from '@rung/shared/notifications';
import type { ReactElement } from 'react';
import { Button, PagedList, Screen, ScreenHeading } from '@/components/kit';
import { NoticeCard } from '@/components/notifications/notice-card';
import { useOnline } from '@/lib/api';
import { openPath } from '@/lib/navigation';
import { useNotices, useReadAllNotices, useReadNotice } from '@/lib/notifications';

export default function NotificationsScreen(): ReactElement {
  const notices = useNotices();
  const readOne = useReadNotice();
  const readAll = useReadAllNotices();
  const online = useOnline();

  function open({ id, read, targetPath }: Notice): void {
    if (!read && online) readOne.send({ params: { id } });
    openPath(targetPath);
  }

  const markAll = notices.items.some(({ read }) => !read) && (
    <Button
      label="Mark all read"
      variant="tinted"
      size="small"
      loading={readAll.isPending}
      onPress={() => readAll.send()}
    />
  );
  return (
    <Screen scroll={false}>
      <PagedList
        list={notices}
        keyOf={(notice) => notice.id}
        header={<ScreenHeading eyebrow="Activity" title="Notifications" action={markAll} />}
        renderItem={(notice) => <NoticeCard notice={notice} onPress={() => open(notice)} />}
        empty={{
          icon: 'notifications-outline',
          title: 'Nothing new',
          message: 'Replies to your applications, messages and new followers will appear here.',
        }}
      />
    </Screen>
  );
}
