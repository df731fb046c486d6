import type { ReportMedia } from '@emt/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { filled, Icon, Inline, size, space, Text, Touchable, useTheme } from '../../design';
import { useLanguage } from '../../hooks';
import { mediaName, Picture } from './picture';

interface ThumbnailProps {
  item: ReportMedia;
  onOpen: (mediaId: string) => void;
}

/** As wide as its parent. */
export function Thumbnail({ item, onOpen }: ThumbnailProps): ReactNode {
  const wording = useLanguage();
  const dark = filled(useTheme().colors.window);
  return (
    <Touchable
      aria-label={mediaName(item, wording)}
      onPress={() => onOpen(item.id)}
      style={[styles.frame, dark]}
    >
      <Picture item={item} size="thumbnail" />
      {item.kind === 'video' && (
        <Inline gap="xs" style={[styles.length, dark]}>
          <Icon icon="play" color="indicator" size={14} />
          <Text variant="caption" strong color="indicator">
            {item.durationS === null ? wording.t('mediaKind.video') : wording.format.clock(item.durationS)}
          </Text>
        </Inline>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: 4 / 3, borderRadius: size.corner, overflow: 'hidden' },
  length: {
    position: 'absolute',
    top: space.xs,
    start: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: size.corner,
  },
});
