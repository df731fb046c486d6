import type { ReactNode } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Directed, IconButton, Inline, space, Stack, Text, useTheme } from '../../design';
import { useLanguage } from '../../hooks';

interface FullScreenProps {
  title: string;
  onClose: () => void;
  /** At the end of the title's line. */
  note?: ReactNode;
  /** Under the picture, within reach of a thumb. */
  controls: ReactNode;
  children: ReactNode;
}

/** A dark stage over the whole app, for a picture. It is open for as long as it is rendered. */
export function FullScreen({ title, onClose, note, controls, children }: FullScreenProps): ReactNode {
  const { t } = useLanguage();
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <Directed style={{ backgroundColor: colors.window, paddingTop: top, paddingBottom: bottom }}>
        <Inline style={styles.header}>
          <IconButton icon="x" color="indicator" label={t('common.close')} onPress={onClose} />
          <Stack grow>
            <Text role="heading" strong color="indicator">
              {title}
            </Text>
          </Stack>
          {note}
        </Inline>
        <Stack grow>{children}</Stack>
        <Inline gap="lg" style={styles.controls}>
          {controls}
        </Inline>
      </Directed>
    </Modal>
  );
}

const styles = StyleSheet.create({
  header: { padding: space.xs, paddingEnd: space.gutter },
  controls: { justifyContent: 'center', padding: space.md },
});
