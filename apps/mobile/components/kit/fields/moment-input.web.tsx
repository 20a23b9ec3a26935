import { format } from 'date-fns/format';
import { useState, type ReactElement } from 'react';
import { boxClasses } from '../input-box';
import type { MomentInputProps } from './moment-input-props';

export function MomentInput({ label, mode, value, onChange, invalid }: MomentInputProps): ReactElement {
  // While the year is being typed the browser reports years such as 0002, which must not be rewritten under the cursor.
  const [typed, setTyped] = useState<string>();
  const stored = value ? format(value, mode === 'date' ? 'yyyy-MM-dd' : "yyyy-MM-dd'T'HH:mm") : '';
  return (
    <input
      type={mode === 'date' ? 'date' : 'datetime-local'}
      aria-label={label}
      aria-invalid={invalid}
      max={mode === 'date' ? '2199-12-31' : '2199-12-31T23:59'}
      value={typed ?? stored}
      onBlur={() => setTyped(undefined)}
      onChange={({ target }) => {
        setTyped(target.value);
        // A date without a time would be read as UTC.
        const moment = new Date(mode === 'date' ? `${target.value}T12:00` : target.value);
        onChange(Number.isNaN(moment.getTime()) ? null : moment);
      }}
      className={`${boxClasses({ invalid })} w-full min-w-0 px-3.5 font-regular text-[16px] text-heading`}
    />
  );
}
