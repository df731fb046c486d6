import { createContext, use, useCallback, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLanguage } from '../hooks/language';
import { Button } from './button';
import { Directed, Stack } from './layout';
import { edged } from './paint';
import { Plate } from './plate';
import { Text } from './text';
import { useTheme } from './theme';
import { size, space } from './tokens';

interface DialogProps {
  title: string;
  /** Called by the back button and the escape key. */
  onClose: () => void;
  /** The buttons, which stay in view while the content scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Open for as long as it is rendered. On a phone it covers toasts, so show a failure inside it. */
export function Dialog({ title, onClose, footer, children }: DialogProps): ReactNode {
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <Directed style={{ backgroundColor: colors.scrim, paddingTop: top, paddingBottom: bottom }}>
        <KeyboardAvoidingView behavior="padding" style={styles.centre}>
          <Plate style={styles.dialog}>
            {/* Takes the keyboard's focus first, so that a second press of Enter confirms nothing. */}
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              <Text role="heading" variant="heading">
                {title}
              </Text>
              {children}
            </ScrollView>
            {footer ? <Stack style={[styles.footer, edged(colors.edge)]}>{footer}</Stack> : null}
          </Plate>
        </KeyboardAvoidingView>
      </Directed>
    </Modal>
  );
}

interface Question {
  title: string;
  message?: string;
  /** Names the deed, as "Sign out" does. */
  confirmLabel: string;
  cancelLabel?: string;
  tone?: 'brand' | 'danger';
}

type Confirm = (question: Question) => Promise<boolean>;

const ConfirmContext = createContext<Confirm>(() => Promise.resolve(false));

/** Asks before a deed that cannot be undone. The system's alert would follow neither the app's language nor the web. */
export const useConfirm = (): Confirm => use(ConfirmContext);

export function ConfirmProvider({ children }: { children: ReactNode }): ReactNode {
  const { t } = useLanguage();
  const [open, setOpen] = useState<Question & { resolve: (confirmed: boolean) => void }>();
  const confirm = useCallback<Confirm>(
    (question) => new Promise((resolve) => setOpen({ ...question, resolve })),
    [],
  );

  function answer(confirmed: boolean): void {
    open?.resolve(confirmed);
    setOpen(undefined);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {open && (
        <Dialog
          title={open.title}
          onClose={() => answer(false)}
          footer={
            <>
              <Button kind="main" tone={open.tone} label={open.confirmLabel} onPress={() => answer(true)} />
              <Button label={open.cancelLabel ?? t('common.cancel')} onPress={() => answer(false)} />
            </>
          }
        >
          {open.message ? <Text>{open.message}</Text> : null}
        </Dialog>
      )}
    </ConfirmContext>
  );
}

const styles = StyleSheet.create({
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: space.gutter },
  dialog: { width: '100%', maxWidth: 440, flexShrink: 1, marginVertical: space.gutter, padding: 0, gap: 0 },
  content: { padding: space.gutter, gap: space.md },
  footer: { paddingHorizontal: space.gutter, paddingVertical: space.md, borderTopWidth: size.hairline },
});
