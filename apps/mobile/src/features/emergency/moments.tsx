import type { EmergencyTimes } from '@emt/domain';
import type { ReactNode } from 'react';
import { Indicator, Inline, Stack, Text } from '../../design';
import { useLanguage } from '../../hooks';

const moments = ['reportedAt', 'acknowledgedAt', 'arrivedAt', 'releasedAt', 'restoredAt'] as const;

/** What has happened in an emergency so far, each with its time and how long after the report it came. */
export function Moments({ times }: { times: EmergencyTimes }): ReactNode {
  const { t, format } = useLanguage();
  return moments.map((moment) => {
    const at = times[moment];
    return (
      at !== null && (
        <Inline key={moment}>
          <Stack grow gap="none">
            <Text strong>{t(`moment.${moment}`)}</Text>
            <Text variant="caption" color="quiet">
              {format.dateTime(at)}
            </Text>
          </Stack>
          {moment !== 'reportedAt' && (
            <Indicator value={format.clock((Date.parse(at) - Date.parse(times.reportedAt)) / 1000)} />
          )}
        </Inline>
      )
    );
  });
}
