import type { JobPreferences, PreferenceChanges } from '@rung/shared/preferences';
import type { ReactElement } from 'react';
import { Card, Divider, Loaded, Screen, SectionHeading, Text } from '@/components/kit';
import { SwitchRow } from '@/components/kit/fields';
import { HiddenFrom } from '@/components/preferences/hidden-from';
import { WishesForm } from '@/components/preferences/wishes-form';
import { useChangePreferences, usePreferences } from '@/lib/preferences';
import { useMember } from '@/lib/session';

function Choices({ saved }: { saved: JobPreferences }): ReactElement {
  const { fields } = useMember();
  const write = useChangePreferences();
  const change = (body: PreferenceChanges): void => write.send({ body });
  const hiddenFields = fields.map(({ id }) => id).filter((id) => saved.hiddenFieldIds.includes(id));
  return (
    <>
      <Card stripe={saved.openToWork && saved.discoverable ? 'success' : undefined}>
        <SwitchRow
          label="Open to work"
          hint={
            saved.discoverable
              ? 'Shown only to verified organizations with an open vacancy.'
              : 'Nobody sees this while employers cannot find you.'
          }
          value={saved.openToWork}
          onChange={(openToWork) => change({ openToWork })}
        />
        <Divider />
        <HiddenFrom
          organizations={saved.hiddenFrom}
          onChange={(hiddenFromOrgIds) => change({ hiddenFromOrgIds })}
        />
      </Card>

      <SectionHeading title="What you are looking for" />
      <WishesForm saved={saved} />

      <SectionHeading title="Discovery" />
      <Card>
        <SwitchRow
          label="Let employers find me"
          hint="They search only what your profile already shows, and can invite you to apply."
          value={saved.discoverable}
          onChange={(discoverable) => change({ discoverable })}
        />
        {saved.discoverable && (fields.length > 1 || hiddenFields.length > 0) && (
          <>
            <Divider />
            <Text variant="caption">For these fields</Text>
            {fields.map(({ id, name }) => (
              <SwitchRow
                key={id}
                label={name}
                value={!hiddenFields.includes(id)}
                disabled={write.isPending}
                onChange={(shown) =>
                  change({
                    hiddenFieldIds: shown
                      ? hiddenFields.filter((other) => other !== id)
                      : [...hiddenFields, id],
                  })
                }
              />
            ))}
          </>
        )}
      </Card>
    </>
  );
}

export default function PreferencesScreen(): ReactElement {
  const read = usePreferences();
  return (
    <Screen eyebrow="Find work" title="Job preferences" subtitle="What you want next, and who gets to know.">
      <Loaded read={read}>{(saved) => <Choices saved={saved} />}</Loaded>
    </Screen>
  );
}
