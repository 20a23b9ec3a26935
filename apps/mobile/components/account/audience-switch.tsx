import { AUDIENCES } from '@rung/shared/profiles';
import type { ReactElement } from 'react';
import { switchAudience, useMember } from '@/lib/session';
import { SegmentedTabs } from '../kit';
import { AUDIENCE_CHOICES } from './audiences';

const OPTIONS = AUDIENCES.map((value) => ({ value, label: AUDIENCE_CHOICES[value].label }));

export function AudienceSwitch(): ReactElement {
  return (
    <SegmentedTabs
      label="I am here to"
      options={OPTIONS}
      value={useMember().audience}
      onChange={(audience) => void switchAudience(audience)}
    />
  );
}
