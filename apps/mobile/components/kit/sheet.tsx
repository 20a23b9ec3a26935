import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { KeyboardAvoidingView, Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomInset } from '@/lib/on-screen-keyboard';
import { usePalette } from '@/lib/theme';
import { SheetBody, SheetFooter, SheetHeader, type SheetProps } from './sheet-parts';
import { ToastHost } from './toast-host';

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} opacity={0.6} />;
}

/** A bottom sheet. In a browser it becomes a dialog when wide. Back and Escape close it. */
export function Sheet({ open = true, ...sheet }: SheetProps): ReactElement | null {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomInset();
  if (!open) return null;
  // The library's own modal is a portal, which would cut the content off from its screen's contexts.
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={sheet.onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <GestureHandlerRootView style={{ flex: 1 }}>
          <BottomSheet
            accessible={false}
            enablePanDownToClose
            onClose={sheet.onClose}
            topInset={insets.top}
            backdropComponent={Backdrop}
            backgroundStyle={{
              backgroundColor: palette.card,
              borderTopLeftRadius: 24,
              borderTopRightRadius: 24,
              borderRadius: 0,
            }}
            handleIndicatorStyle={{ backgroundColor: palette.input }}
          >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <SheetHeader {...sheet} />
              <SheetBody {...sheet} />
            </BottomSheetScrollView>
          </BottomSheet>
          <ToastHost />
        </GestureHandlerRootView>
        {/* Outside what scrolls, so that the buttons stay in sight above the keyboard. */}
        <View className="bg-card" style={{ paddingBottom }}>
          <SheetFooter {...sheet} />
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
