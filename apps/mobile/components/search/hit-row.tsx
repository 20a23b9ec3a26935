import { appLinks } from '@rung/shared/links';
import type { SearchHit, SearchKind } from '@rung/shared/search';
import type { ReactElement } from 'react';
import { Avatar, IconRow } from '@/components/kit';
import { openPath } from '@/lib/navigation';

const LINKS: Record<SearchKind, (id: string) => string> = {
  person: appLinks.member,
  organization: appLinks.organization,
  job: appLinks.job,
  group: appLinks.group,
};

export function HitRow({ hit }: { hit: SearchHit }): ReactElement {
  const { kind, id, title, subtitle, imageUrl } = hit;
  return (
    <IconRow
      label={title}
      detail={subtitle}
      leading={
        <Avatar name={title} url={imageUrl} size={40} shape={kind === 'person' ? 'circle' : 'square'} />
      }
      onPress={() => openPath(LINKS[kind](id))}
    />
  );
}
