import type { ReportMedia } from '@emt/domain';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, space, Stack, Text } from '../../design';
import { useClient, useLanguage, usePlatform, type Wording } from '../../hooks';

export const mediaName = ({ kind, phase, capturedAt }: ReportMedia, { t, format }: Wording): string =>
  t('media.name', {
    kind: t(`mediaKind.${kind}`),
    phase: t(`phase.${phase}`),
    time: format.time(capturedAt),
  });

interface PictureProps {
  item: ReportMedia;
  /** Left out, a photo is shown whole and a video plays. */
  size?: 'thumbnail';
}

/** Fills a dark parent with a photo or a video, or says why it cannot. */
export function Picture({ item, size }: PictureProps): ReactNode {
  const wording = useLanguage();
  const { Still, Player } = usePlatform().media;
  const source = useClient().mediaSource(item, size);
  // A sync brings a new copy of the record, and with it another try.
  const [failed, setFailed] = useState<ReportMedia>();

  if (!source || failed === item) {
    return (
      <Stack grow gap="xs" style={styles.absent}>
        <Icon icon={source ? 'cloud-off' : 'hourglass'} color="indicator" />
        <Text variant="caption" color="indicator" centered>
          {wording.t(source ? 'media.notShown' : 'media.notReceived')}
        </Text>
      </Stack>
    );
  }
  const view = { source, label: mediaName(item, wording), onError: () => setFailed(item) };
  if (item.kind === 'video' && !size) return <Player {...view} />;
  return <Still {...view} kind={item.kind} fit={size ? 'cover' : 'contain'} />;
}

const styles = StyleSheet.create({
  absent: { alignItems: 'center', justifyContent: 'center', padding: space.xs },
});
