import type { ReactElement } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { FLOATING_SHADOW, useWide } from '@/lib/theme';
import { SheetBody, SheetFooter, SheetHeader, type SheetProps } from './sheet-parts';
import { ToastHost } from './toast-host';

export function Sheet({ open = true, ...sheet }: SheetProps): ReactElement | null {
  const wide = useWide();
  if (!open) return null;
  return (
    <Modal transparent aria-label={sheet.title} onRequestClose={sheet.onClose}>
      <View className={`flex-1 items-center ${wide ? 'justify-center p-8' : 'justify-end pt-10'}`}>
        <div className="absolute inset-0 bg-scrim/60" onClick={sheet.onClose} />
        <View
          style={FLOATING_SHADOW}
          className={`rise w-full max-w-[560px] shrink overflow-hidden border border-line bg-card ${wide ? 'rounded-xl' : 'rounded-t-xl'}`}
        >
          <SheetHeader {...sheet} />
          <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled">
            <SheetBody {...sheet} />
          </ScrollView>
          <SheetFooter {...sheet} />
        </View>
        <ToastHost />
      </View>
    </Modal>
  );
}
