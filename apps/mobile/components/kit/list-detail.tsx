import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useWide } from '@/lib/theme';
import { EmptyCard, type EmptyCardProps } from './states';

interface ListDetailProps {
  list: ReactNode;
  /** Often the detail screen's own component, with a `key`. Only shown when wide; otherwise `go` to it. */
  detail: ReactNode;
  placeholder: EmptyCardProps;
}

export function ListDetail({ list, detail, placeholder }: ListDetailProps): ReactElement {
  const wide = useWide();
  return (
    <View className="flex-1 flex-row">
      <View
        role="region"
        aria-label="List"
        className={wide ? 'w-2/5 min-w-[340px] max-w-[460px] border-r border-line' : 'flex-1'}
      >
        {list}
      </View>
      {wide && (
        <View role="region" aria-label="Details" tabIndex={-1} className="flex-1">
          {detail || (
            <View className="w-full max-w-md flex-1 justify-center self-center p-6">
              <EmptyCard {...placeholder} />
            </View>
          )}
        </View>
      )}
    </View>
  );
}
