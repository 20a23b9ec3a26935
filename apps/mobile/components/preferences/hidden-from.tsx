import type { OrganizationSummary } from '@rung/shared/organizations';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSearchResults } from '@/lib/search';
import { Avatar, ChipRow, ChoiceChip, ErrorCard, IconRow, OfflineCard, Sheet, Text } from '../kit';
import { LiveSearchBox } from '../search/live-search-box';

function OrganizationSheet({
  onPick,
  onClose,
}: {
  onPick: (orgId: string) => void;
  onClose: () => void;
}): ReactElement {
  const [q, setQ] = useState('');
  const found = useSearchResults(q, 'organization');
  const isEmpty = found.firstPage !== undefined && found.items.length === 0;
  return (
    <Sheet title="Hide from an organization" flush onClose={onClose}>
      <View className="gap-3 px-4 pb-2 pt-1">
        <LiveSearchBox label="Search organizations" autoFocus value={q} onChange={setQ} />
        {found.isPaused && <OfflineCard title="Connect to search" />}
        {found.error && <ErrorCard error={found.error} onRetry={found.refetch} />}
        {q !== '' && isEmpty && <Text tone="muted">No organization here has that name.</Text>}
      </View>
      {q !== '' &&
        found.items.map(({ id, title, subtitle, imageUrl }) => (
          <IconRow
            key={id}
            label={title}
            detail={subtitle}
            leading={<Avatar name={title} url={imageUrl} shape="square" />}
            onPress={() => onPick(id)}
          />
        ))}
    </Sheet>
  );
}

interface HiddenFromProps {
  organizations: OrganizationSummary[];
  onChange: (orgIds: string[]) => void;
}

export function HiddenFrom({ organizations, onChange }: HiddenFromProps): ReactElement {
  const [picking, setPicking] = useState(false);
  const ids = organizations.map(({ id }) => id);

  function add(orgId: string): void {
    setPicking(false);
    onChange([...ids, orgId]);
  }

  return (
    <View className="gap-1 pt-1">
      <Text variant="strong">Never shown to</Text>
      <Text variant="caption">
        The admins of wherever your profile says you work now, and of any organization that you add. They are
        not told.
      </Text>
      <ChipRow>
        {organizations.map(({ id, name }) => (
          <ChoiceChip
            key={id}
            selected
            label={name}
            spokenLabel={`Stop hiding from ${name}`}
            trailingIcon="close"
            onPress={() => onChange(ids.filter((other) => other !== id))}
          />
        ))}
        <ChoiceChip label="Add an organization" icon="add" onPress={() => setPicking(true)} />
      </ChipRow>
      {picking && <OrganizationSheet onPick={add} onClose={() => setPicking(false)} />}
    </View>
  );
}
