import { useDeferredValue, type ReactNode } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { Banner } from './banner';
import { size, space, type Tone } from './tokens';

interface Notice {
  tone: Tone;
  title: string;
  detail?: string;
}

/** One with a detail stays long enough to be read in a third language. */
export function showToast(notice: Notice): void {
  Toast.show({ type: 'notice', props: notice, visibilityTime: notice.detail ? 7000 : 2500 });
  AccessibilityInfo.announceForAccessibility(notice.title);
}

const config: ToastConfig = {
  notice: ({ props, isVisible, hide }: ToastConfigParams<Notice>) =>
    isVisible && (
      <Pressable accessible={false} tabIndex={-1} onPress={() => hide()} style={styles.toast}>
        <Banner {...props} />
      </Pressable>
    ),
};

/** Toasts drop in under the header, so that they cover neither the way back nor the main button. */
export function Toasts(): ReactNode {
  const { top } = useSafeAreaInsets();
  // Nothing is toasted before a tap, so the first screen does not wait for the library.
  const wanted = useDeferredValue(true, false);
  return wanted && <Toast type="notice" config={config} topOffset={top + size.mainButton + space.sm} />;
}

const styles = StyleSheet.create({
  toast: { width: '100%', maxWidth: 480, paddingHorizontal: space.gutter },
});
