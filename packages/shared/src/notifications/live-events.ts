import type { Notice } from './notifications';

/** What the socket tells a member's open apps, apart from chat. */
export interface NoticeEvents {
  'notification.new': Notice;
  /** Someone else changed what the member may be looking at. `paths` are the prefixes of routes to read again. */
  stale: { paths: string[] };
}
