import type { ReportMedia } from '@emt/domain';
import { useState, type ReactNode } from 'react';
import { IconButton, Text } from '../../design';
import { useLanguage } from '../../hooks';
import { FullScreen } from './full-screen';
import { mediaName, Picture } from './picture';

/** Shows one of `items` on the whole screen, with steps to its neighbours. Render `viewer` anywhere. */
export function useViewer(items: readonly ReportMedia[]): {
  open: (mediaId: string) => void;
  viewer: ReactNode;
} {
  const wording = useLanguage();
  const { t } = wording;
  const [openId, setOpenId] = useState<string>();
  const index = items.findIndex(({ id }) => id === openId);
  const [previous, item, next] = [items[index - 1], items[index], items[index + 1]];

  return {
    open: setOpenId,
    viewer: item && (
      <FullScreen
        title={mediaName(item, wording)}
        onClose={() => setOpenId(undefined)}
        controls={
          <>
            <IconButton
              icon="chevron-left"
              color="indicator"
              label={t('media.previous')}
              disabled={!previous}
              onPress={() => setOpenId(previous?.id)}
            />
            <Text strong color="indicator">
              {t('preview.progress', { done: index + 1, total: items.length })}
            </Text>
            <IconButton
              icon="chevron-right"
              color="indicator"
              label={t('media.next')}
              disabled={!next}
              onPress={() => setOpenId(next?.id)}
            />
          </>
        }
      >
        <Picture item={item} />
      </FullScreen>
    ),
  };
}
