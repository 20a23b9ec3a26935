import { SEARCH_KIND_LABELS, SEARCH_KINDS, type SearchHit, type SearchKind } from '@rung/shared/search';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  Button,
  Card,
  ChipRow,
  ChoiceChip,
  EmptyCard,
  OfflineCard,
  PagedList,
  Screen,
  SectionHeading,
} from '@/components/kit';
import { CorrectionNote } from '@/components/search/correction-note';
import { HitRow } from '@/components/search/hit-row';
import { LiveSearchBox } from '@/components/search/live-search-box';
import { useOnline } from '@/lib/api';
import { useSearchResults } from '@/lib/search';

/** A card of hits: all those of one kind in the overview, or a single one in a kind's own list. */
interface Block {
  key: string;
  heading?: SearchKind;
  hits: SearchHit[];
}

function blocksByKind(hits: SearchHit[]): Block[] {
  return SEARCH_KINDS.map((kind) => ({
    key: kind,
    heading: kind,
    hits: hits.filter((hit) => hit.kind === kind),
  })).filter((block) => block.hits.length > 0);
}

export default function SearchScreen({ q: linked = '' }: { q?: string }): ReactElement {
  const [q, setQ] = useState(linked);
  const [kind, setKind] = useState<SearchKind>();
  const online = useOnline();
  const results = useSearchResults(q, kind);
  const { correctedQuery, kindsWithMore = [] } = results.firstPage ?? {};
  const blocks: Block[] = kind
    ? results.items.filter((hit) => hit.kind === kind).map((hit) => ({ key: hit.id, hits: [hit] }))
    : blocksByKind(results.items);

  function renderBlock({ heading, hits }: Block): ReactElement {
    const seeAll = heading && kindsWithMore.includes(heading) && (
      <Button
        label="See all"
        spokenLabel={`See all ${SEARCH_KIND_LABELS[heading].toLowerCase()}`}
        variant="ghost"
        size="small"
        className="-my-2.5 -mr-3"
        onPress={() => setKind(heading)}
      />
    );
    return (
      <View className="gap-2">
        {heading && <SectionHeading title={SEARCH_KIND_LABELS[heading]} action={seeAll} />}
        <Card flush>
          {hits.map((hit) => (
            <HitRow key={hit.id} hit={hit} />
          ))}
        </Card>
      </View>
    );
  }

  return (
    <Screen scroll={false} title="Search">
      <View className="w-full max-w-[760px] gap-1 self-center px-4 pt-3">
        <LiveSearchBox
          label="Search Rung"
          placeholder="People, organizations, jobs, groups"
          value={q}
          onChange={setQ}
          autoFocus
        />
        <ChipRow scroll>
          {[undefined, ...SEARCH_KINDS].map((choice) => (
            <ChoiceChip
              key={choice ?? 'all'}
              role="radio"
              label={choice ? SEARCH_KIND_LABELS[choice] : 'All'}
              selected={choice === kind}
              onPress={() => setKind(choice)}
            />
          ))}
        </ChipRow>
        {online && q && correctedQuery ? <CorrectionNote typed={q} corrected={correctedQuery} /> : null}
      </View>
      {online && q ? (
        <PagedList
          key={kind}
          list={{ ...results, items: blocks }}
          keyOf={(block) => block.key}
          renderItem={renderBlock}
          empty={{
            icon: 'search-outline',
            title: `Nothing found for “${q}”`,
            message: kind ? 'Try fewer words, or look under All.' : 'Try fewer words, or another spelling.',
          }}
        />
      ) : (
        <Screen>
          {online ? (
            <EmptyCard
              icon="search-outline"
              title="Who or what are you looking for?"
              message="Type a name, a job title, a field or a place."
            />
          ) : (
            <OfflineCard title="Connect to search" />
          )}
        </Screen>
      )}
    </Screen>
  );
}
