import type { ProfessionalField } from '@rung/shared/profiles';
import type { ReactElement } from 'react';
import { SegmentedTabs } from '../kit';

interface FieldTabsProps {
  fields: readonly ProfessionalField[];
  value: string;
  onChange: (fieldId: string) => void;
}

export function FieldTabs({ fields, ...chosen }: FieldTabsProps): ReactElement {
  const options = fields.map(({ id, name }) => ({ value: id, label: name }));
  return <SegmentedTabs label="Professional fields" options={options} {...chosen} />;
}
