import { formatPlace } from '@rung/shared/vacancies';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useOpenVacancies, useVacancyMatches } from '@/lib/candidates';
import { go } from '@/lib/navigation';
import { HideNamesSwitch } from '../hiring/hide-names-switch';
import { ChipRow, ChoiceChip, EmptyCard, Loaded, type EmptyCardProps } from '../kit';
import { Select } from '../kit/fields';
import { CandidateRows, type Desk } from './candidate-rows';
import { OpenToWorkChip } from './open-to-work-chip';
import { SentInvitations } from './sent-invitations';

type Shelf = 'open' | 'invited' | 'aside';

const EMPTY: Record<Exclude<Shelf, 'invited'> | 'all', EmptyCardProps> = {
  all: {
    icon: 'people-outline',
    title: 'No matches yet',
    message:
      'Members will appear here as they join. A plainer title or a few must-have skills can widen the search.',
  },
  open: {
    icon: 'sunny-outline',
    title: 'No match is open to work',
    message: 'Turn the filter off to see everyone. You can invite any of them.',
  },
  aside: {
    icon: 'remove-circle-outline',
    title: 'Nobody is set aside',
    message: 'Mark a match as not a fit, and they move here for your whole team.',
  },
};

function Matches({
  desk,
  vacancyId,
  shelf,
}: {
  desk: Desk;
  vacancyId: string;
  shelf?: 'open' | 'aside';
}): ReactElement {
  const matches = useVacancyMatches(vacancyId, {
    openToWork: shelf === 'open' || undefined,
    notAFit: shelf === 'aside' || undefined,
  });
  return <CandidateRows desk={desk} list={matches} vacancyId={vacancyId} empty={EMPTY[shelf ?? 'all']} />;
}

interface MatchesPaneProps {
  desk: Desk;
  /** Without it, the newest open vacancy. */
  vacancyId?: string;
  onChoose: (vacancyId: string) => void;
}

export function MatchesPane({ desk, vacancyId, onChoose }: MatchesPaneProps): ReactElement {
  const read = useOpenVacancies(desk.orgId);
  const [shelf, setShelf] = useState<Shelf>();
  const vacancies = read.data?.items ?? [];
  const linked = vacancies.find(({ id }) => id === vacancyId);
  // A vacancy that was published a moment ago may not be in the cached list yet.
  const chosen = linked ?? (vacancyId && read.isFetching ? undefined : vacancies[0]);

  if (!chosen) {
    const action = { label: 'Write a vacancy', onPress: () => go('NewVacancy') };
    return (
      <View className="p-4">
        <Loaded read={read}>
          {() =>
            vacancies.length === 0 && (
              <EmptyCard
                icon="megaphone-outline"
                title="Publish a vacancy to see its matches"
                message="You get the members who fit it best, each with the reasons why. A title is enough to start."
                action={action}
              />
            )
          }
        </Loaded>
      </View>
    );
  }

  const shelfChip = (value: Shelf, label: string): ReactElement => (
    <ChoiceChip
      role="checkbox"
      label={label}
      selected={shelf === value}
      onPress={() => setShelf(shelf === value ? undefined : value)}
    />
  );
  return (
    <>
      <View className="gap-1 px-4 pt-2">
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <Select
              label="Vacancy"
              options={vacancies.map((vacancy) => ({
                value: vacancy.id,
                label: vacancy.title,
                detail: formatPlace(vacancy),
              }))}
              value={chosen.id}
              onChange={onChoose}
            />
          </View>
          <HideNamesSwitch />
        </View>
        <ChipRow scroll>
          <OpenToWorkChip
            orgId={desk.orgId}
            on={shelf === 'open'}
            onChange={(on) => setShelf(on && 'open')}
          />
          {shelfChip('invited', 'Invited')}
          {shelfChip('aside', 'Not a fit')}
        </ChipRow>
      </View>
      {shelf === 'invited' ? (
        <SentInvitations desk={desk} vacancyId={chosen.id} />
      ) : (
        <Matches key={`${chosen.id} ${shelf}`} desk={desk} vacancyId={chosen.id} shelf={shelf} />
      )}
    </>
  );
}
