import type { EmergencyTimes } from '@emt/domain';
import { momentsOf } from '@emt/i18n';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Indicator, Inline, Stack, Text } from '../../design';
import { useLanguage } from '../../hooks';

export function Moments({ times }: { times: EmergencyTimes }): ReactNode {
  const wording = useLanguage();
  return momentsOf(times, wording).map(({ label, at, after }) => (
    <Stack key={label} gap="none">
      <Inline wrap style={styles.line}>
        <Text strong>{label}</Text>
        {after !== null && (
          <View style={styles.after}>
            <Indicator value={after} />
          </View>
        )}
      </Inline>
      <Text variant="caption" color="quiet">
        {wording.format.dateTime(at)}
      </Text>
    </Stack>
  ));
}

const styles = StyleSheet.create({
  line: { justifyContent: 'space-between', rowGap: 0 },
  after: { maxWidth: '100%' },
});
