import { ActionSheetProvider, useActionSheet } from '@expo/react-native-action-sheet';
import { useEffect, type ReactElement } from 'react';
import { Alert, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { closeActions, useDialogs } from '@/lib/feedback';
import { usePalette } from '@/lib/theme';

function SystemDialogs(): null {
  const { question, menu } = useDialogs();
  const { showActionSheetWithOptions } = useActionSheet();
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();

  useEffect(() => {
    if (!question) return;
    const { title, message, confirmLabel, cancelLabel = 'Cancel', destructive, answer } = question;
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel, style: 'cancel', onPress: () => answer(false) },
        { text: confirmLabel, style: destructive ? 'destructive' : 'default', onPress: () => answer(true) },
      ],
      { cancelable: true, onDismiss: () => answer(false) },
    );
  }, [question]);

  useEffect(() => {
    if (!menu) return;
    const { title, actions } = menu;
    closeActions();
    showActionSheetWithOptions(
      {
        title,
        options: [...actions.map(({ label }) => label), 'Cancel'],
        cancelButtonIndex: actions.length,
        destructiveButtonIndex: actions.flatMap(({ destructive }, index) => (destructive ? [index] : [])),
        useModal: true,
        destructiveColor: palette.danger,
        containerStyle: { backgroundColor: palette.card, paddingBottom: bottom },
        textStyle: { color: palette.heading },
        titleTextStyle: { color: palette.muted },
      },
      (index = actions.length) => void actions[index]?.onPress(),
    );
  }, [menu, palette, bottom, showActionSheetWithOptions]);

  return null;
}

/** Shows `askToConfirm` and `showActions` with the system's own dialogs, which can open over a sheet. */
export function DialogHost(): ReactElement {
  return (
    <View className="absolute">
      <ActionSheetProvider>
        <SystemDialogs />
      </ActionSheetProvider>
    </View>
  );
}
