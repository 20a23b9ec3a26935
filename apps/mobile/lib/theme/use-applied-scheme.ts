import { useEffect } from 'react';
import { colorScheme } from 'nativewind';
import { useSchemeChoice } from '.';

/** Makes the class names, and the system's own dialogs and keyboard, follow the member's choice. */
export function useAppliedScheme(): void {
  const choice = useSchemeChoice();
  useEffect(() => colorScheme.set(choice), [choice]);
}
