import { earlierReadings, isHealthy, type ChecklistItem } from '@emt/domain';
import { answerText } from '@emt/i18n';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { edged, Inline, size, Stack, Text, useTheme } from '../../design';
import { useLanguage } from '../../hooks';
import { useTrailingValue } from '../visit/task-scope';

const [width, height, margin] = [112, 52, 8];

/** The readings over the healthy band, oldest on the left in every language, as an instrument draws them. */
function Chart({ item, values }: { item: ChecklistItem; values: readonly number[] }): ReactNode {
  const { t, format } = useLanguage();
  const { colors } = useTheme();
  const bounds = [item.okMin, item.okMax].filter((bound) => bound !== undefined);
  const [low, high] = [Math.min(...values, ...bounds), Math.max(...values, ...bounds)];
  const along = (length: number, part: number, whole: number): number =>
    margin + (length - 2 * margin) * (whole === 0 ? 0.5 : part / whole);
  const y = (value: number): number => along(height, high - value, high - low);
  const points = values.map((value, index) => ({
    value,
    cx: along(width, index, values.length - 1),
    cy: y(value),
  }));
  const top = item.okMax === undefined ? 0 : y(item.okMax);
  const bottom = item.okMin === undefined ? height : y(item.okMin);

  return (
    <View
      role="img"
      aria-label={t('checklist.trend', { values: values.map(format.number).join('; ') })}
      style={[styles.chart, edged(colors.edge)]}
    >
      <Svg width={width} height={height}>
        {bounds.length > 0 && <Path d={`M0 ${top}H${width}V${bottom}H0Z`} fill={colors.wash.good} />}
        <Path
          d={bounds.map((bound) => `M0 ${y(bound)}H${width}`).join('')}
          stroke={colors.good}
          strokeDasharray="3 3"
        />
        <Path
          d={`M${points.map(({ cx, cy }) => `${cx} ${cy}`).join(' ')}`}
          fill="none"
          stroke={colors.brand}
          strokeWidth={1.5}
        />
        {points.map(({ value, ...centre }, index) => (
          <Circle
            key={index}
            {...centre}
            r={index === points.length - 1 ? 4 : 2.5}
            fill={isHealthy(item, value) ? colors.brand : colors.caution}
          />
        ))}
      </Svg>
    </View>
  );
}

interface TrendProps {
  elevatorId: string;
  item: ChecklistItem;
  /** Today's reading, which ends the line. */
  current?: number;
}

/** The previous reading and the way there. Nothing, if the elevator has none. */
export const Trend = memo(function Trend({ elevatorId, item, current }: TrendProps): ReactNode {
  const wording = useLanguage();
  const readings = useTrailingValue(({ file }) => earlierReadings(file, elevatorId, item));
  const last = readings.at(-1);
  if (!last) return null;
  return (
    <Inline>
      <Stack grow gap="none">
        <Text variant="caption" strong>
          {wording.t('checklist.previous', { value: answerText(item, last.value, wording) })}
        </Text>
        <Text variant="caption" color="quiet">
          {wording.format.date(last.at)}
        </Text>
      </Stack>
      <Chart item={item} values={readings.map(({ value }) => value).concat(current ?? [])} />
    </Inline>
  );
});

const styles = StyleSheet.create({
  chart: { borderWidth: size.hairline, borderRadius: size.corner, overflow: 'hidden' },
});
