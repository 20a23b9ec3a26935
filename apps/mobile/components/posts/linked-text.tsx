import type { ReactElement } from 'react';
import { openLink } from '@/lib/files';
import { Text } from '../kit';

/** A web address, without the punctuation that follows it in a sentence. */
const ADDRESS = /(https?:\/\/[^\s<>"]*[^\s<>".,;:!?)\]'”’])/i;

/** What someone wrote, with its web addresses as links. A link always shows where it leads. */
export function LinkedText({ text }: { text: string }): ReactElement {
  return (
    <Text selectable>
      {text.split(ADDRESS).map((part, place) =>
        place % 2 === 0 ? (
          part
        ) : (
          <Text key={place} role="link" tone="accent" className="underline" onPress={() => openLink(part)}>
            {part}
          </Text>
        ),
      )}
    </Text>
  );
}
