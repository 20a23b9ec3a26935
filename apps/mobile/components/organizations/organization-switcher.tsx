import { appLinks } from '@rung/shared/links';
import { useState, type ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Avatar, Button, Icon, Sheet, Text } from '@/components/kit';
import { RadioList } from '@/components/kit/fields';
import { openPath } from '@/lib/navigation';
import { switchOrganization, useCurrentOrganization } from '@/lib/organizations';
import { VerifiedMark } from './verified-mark';

/** Shows which organization the admin is working as, and lets them pick or add another. */
export function OrganizationSwitcher(): ReactElement | null {
  const { organization, organizations } = useCurrentOrganization();
  const [open, setOpen] = useState(false);
  if (!organization) return null;

  function add(): void {
    setOpen(false);
    openPath(appLinks.newOrganization);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-haspopup="dialog"
        accessibilityHint="Switches organization"
        onPress={() => setOpen(true)}
        className="min-h-11 max-w-full shrink flex-row items-center gap-2 self-start rounded-md border border-line bg-card pl-2 pr-3 hover:bg-field active:opacity-70"
      >
        <Avatar name={organization.name} url={organization.logoUrl} shape="square" size={28} />
        <Text variant="label" numberOfLines={1} className="shrink">
          {organization.name}
        </Text>
        <VerifiedMark verified={organization.verified} />
        <Icon name="chevron-down" size={16} />
      </Pressable>
      <Sheet
        title="Your organizations"
        open={open}
        onClose={() => setOpen(false)}
        footer={
          <Button label="Add an organization" icon="add" variant="tinted" className="flex-1" onPress={add} />
        }
      >
        <RadioList
          label="Your organizations"
          options={organizations.map(({ id, name, location }) => ({
            value: id,
            label: name,
            detail: location ?? undefined,
          }))}
          value={organization.id}
          onChange={(orgId) => {
            setOpen(false);
            switchOrganization(orgId);
          }}
        />
      </Sheet>
    </>
  );
}
