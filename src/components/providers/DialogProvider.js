import { createContext, useContext, useMemo, useState } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';
import { ConfirmDialog } from '../dialogs/ConfirmDialog';
import { InfoSheet } from '../dialogs/InfoSheet';
import { MenuSheet } from '../dialogs/MenuSheet';

const DialogContext = createContext(null);

/** Shows one dialog at a time in a Portal; a core Modal would close a share sheet on iOS. */
export function DialogProvider({ children }) {
  const [dialog, setDialog] = useState(null);

  const dialogs = useMemo(() => {
    function openDialog(Component, props) {
      Keyboard.dismiss();
      AccessibilityInfo.announceForAccessibility(props.title);
      return new Promise((resolve) => {
        function closeDialog(result) {
          setDialog(null);
          resolve(result);
        }
        setDialog(<Component {...props} onClose={closeDialog} />);
      });
    }

    return {
      requestConfirmation: (props) => openDialog(ConfirmDialog, props),
      showInfo: (props) => openDialog(InfoSheet, props),
      async showMenu(props) {
        const selectedItem = await openDialog(MenuSheet, props);
        selectedItem?.onPress();
      },
    };
  }, []);

  return (
    <DialogContext value={dialogs}>
      <View style={styles.content} aria-hidden={dialog !== null} collapsable={false}>
        {children}
      </View>
      {dialog}
    </DialogContext>
  );
}

/**
 * Returns:
 * - requestConfirmation({ title, message, confirmLabel, isDestructive }), resolving to a boolean
 * - showInfo({ title, message })
 * - showMenu({ title, items: [{ label, description, icon, isSelected, isDestructive, onPress }] })
 */
export function useDialogs() {
  return useContext(DialogContext);
}

const styles = StyleSheet.create({ content: { flex: 1 } });
