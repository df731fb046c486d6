import type { LucideIcon } from 'lucide-react-native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import Send from 'lucide-react-native/icons/send';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from './theme';
import type { Ink } from './tokens';

/** Import each from its own file, as above: the package's barrel doubles the build time. */
export type Glyph = LucideIcon;

/** These point along the line of reading, so they turn round in Arabic. */
const directional = new Set<Glyph>([
  ArrowLeft,
  ArrowRight,
  ChevronLeft,
  ChevronRight,
  LogIn,
  LogOut,
  Send,
  Undo2,
]);

interface IconProps {
  icon: Glyph;
  color?: Ink;
  size?: number;
}

/** Hidden from screen readers: a word always goes with it. */
export const Icon = memo(function Icon({ icon: Shape, color = 'ink', size = 22 }: IconProps): ReactNode {
  const { colors, direction } = useTheme();
  return (
    <View aria-hidden style={direction === 'rtl' && directional.has(Shape) && styles.mirrored}>
      <Shape color={colors[color]} size={size} />
    </View>
  );
});

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
