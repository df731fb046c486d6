import type { EmergencyTimes } from '@emt/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Indicator, Inline, Stack, Text } from '../../design';
import { useLanguage } from '../../hooks';

const moments = ['reportedAt', 'acknowledgedAt', 'arrivedAt', 'releasedAt', 'restoredAt'] as const;

/** Whole minutes, so that a difference agrees with the two times shown. */
const minuteOf = (at: string): number => Math.floor(Date.parse(at) / 60_000);

/** What has happened in an emergency so far, each with its time and how long after the report it came. */
export function Moments({ times }: { times: EmergencyTimes }): ReactNode {
  const { t, format } = useLanguage();
  return moments.map((moment) => {
    const at = times[moment];
    if (at === null) return null;
    const minutes = Math.max(0, minuteOf(at) - minuteOf(times.reportedAt));
    return (
      <Stack key={moment} gap="none">
        <Inline wrap style={styles.line}>
          <Text strong>{t(`moment.${moment}`)}</Text>
          {moment !== 'reportedAt' && <Indicator value={t('emergency.after', { minutes })} />}
        </Inline>
        <Text variant="caption" color="quiet">
          {format.dateTime(at)}
        </Text>
      </Stack>
    );
  });
}

const styles = StyleSheet.create({ line: { justifyContent: 'space-between', rowGap: 0 } });
