import { workPhases, type ReportMedia } from '@emt/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Inline, Section, Stack, Text } from '../../design';
import { useLanguage } from '../../hooks';
import { Thumbnail } from './thumbnail';
import { useViewer } from './viewer';

/** A task file's own media records fit too. */
interface GalleryProps {
  items: readonly ReportMedia[];
}

/** Small thumbnails that wrap, and open in the viewer. */
export function Gallery({ items }: GalleryProps): ReactNode {
  const { open, viewer } = useViewer(items);
  if (items.length === 0) return null;
  return (
    <Inline wrap>
      {items.map((item) => (
        <View key={item.id} style={styles.small}>
          <Thumbnail item={item} onOpen={open} />
        </View>
      ))}
      {viewer}
    </Inline>
  );
}

/** The two phases of the work, side by side. */
export function BeforeAndAfter({ items }: GalleryProps): ReactNode {
  const { t } = useLanguage();
  const columns = workPhases.map((phase) => ({ phase, taken: items.filter((item) => item.phase === phase) }));
  const { open, viewer } = useViewer(columns.flatMap(({ taken }) => taken));
  return (
    <Inline style={styles.columns}>
      {columns.map(({ phase, taken }) => (
        <Stack key={phase} grow>
          <Section title={t(`phase.${phase}`)}>
            {taken.map((item) => (
              <Thumbnail key={item.id} item={item} onOpen={open} />
            ))}
            {taken.length === 0 && <Text color="quiet">{t('preview.nothingYet')}</Text>}
          </Section>
        </Stack>
      ))}
      {viewer}
    </Inline>
  );
}

const styles = StyleSheet.create({ small: { width: 136 }, columns: { alignItems: 'flex-start' } });
