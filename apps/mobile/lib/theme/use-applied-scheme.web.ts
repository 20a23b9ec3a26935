import { useLayoutEffect } from 'react';
import { colorScheme } from 'nativewind';
import { useScheme } from '.';

export function useAppliedScheme(): void {
  const scheme = useScheme();
  useLayoutEffect(() => {
    colorScheme.set(scheme);
    document.documentElement.style.colorScheme = scheme;
  }, [scheme]);
}
