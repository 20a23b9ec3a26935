import { appLinks } from '@rung/shared/links';
import type { Audience } from '@rung/shared/profiles';
import type { Milestone } from '@rung/shared/today';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDraft } from '@/lib/drafts';
import { go, openPath } from '@/lib/navigation';
import { Card, Icon, IconButton, IconRow, Text } from '../kit';

type Step = [milestone: Milestone, label: string, take: () => void];

const STEPS: Record<Audience, Step[]> = {
  seeker: [
    ['hasEntry', 'Import a CV', () => go('ProfileImport')],
    ['tracksJob', 'Save a job that you like', () => go('Jobs')],
    ['applied', 'Send your first application', () => go('Jobs')],
  ],
  professional: [
    ['hasEntry', 'Add your experience', () => go('ProfileEditor')],
    ['follows', 'Follow someone in your field', () => go('Search')],
    ['posted', 'Write your first post', () => go('Composer')],
    ['askedForRecommendation', 'Ask for a recommendation', () => openPath(appLinks.presence)],
  ],
  employer: [
    ['hasOrganization', 'Create your organization', () => go('NewOrganization')],
    ['published', 'Publish a vacancy', () => go('NewVacancy')],
    ['invited', 'Invite a match to apply', () => go('Candidates')],
  ],
};

/** A newcomer's checklist. It goes away once it is done, or dismissed. */
export function FirstSteps({
  audience,
  reached,
}: {
  audience: Audience;
  reached: Milestone[];
}): ReactElement | null {
  const [dismissed, setDismissed] = useDraft(`first-steps-dismissed/${audience}`, false);
  const steps = STEPS[audience];
  const done = steps.filter(([milestone]) => reached.includes(milestone)).length;
  if (dismissed || done === steps.length) return null;
  return (
    <Card
      flush
      stripe="accent"
      corner={
        <IconButton
          label="Dismiss first steps"
          icon="close"
          tone="muted"
          onPress={() => setDismissed(true)}
        />
      }
    >
      <View className="flex-row items-baseline gap-2 px-4 pb-1 pt-3.5">
        <Text variant="heading" level={2}>
          First steps
        </Text>
        <Text variant="caption">
          {done} of {steps.length} done
        </Text>
      </View>
      {steps.map(([milestone, label, take]) =>
        reached.includes(milestone) ? (
          <IconRow
            key={milestone}
            label={label}
            detail="Done"
            leading={<Icon name="checkmark-circle" size={24} tone="success" />}
          />
        ) : (
          <IconRow
            key={milestone}
            label={label}
            leading={<Icon name="ellipse-outline" size={24} />}
            onPress={take}
          />
        ),
      )}
    </Card>
  );
}
