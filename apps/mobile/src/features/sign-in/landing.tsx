import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../design';

/** The height that the header, the form and the languages need. The picture takes what is left. */
const formHeight = 570;

/** An elevator's landing, with its call button lit. */
export function Landing(): ReactNode {
  const { colors } = useTheme();
  const height = Math.min(160, useWindowDimensions().height - formHeight);
  if (height < 60) return null;
  return (
    <View aria-hidden>
      <Svg width="100%" height={height} viewBox="0 0 200 100" stroke={colors.quiet} strokeWidth={1.5}>
        <Rect transform="translate(84 1)" width={32} height={15} rx={3} fill={colors.window} />
        <Path d="M90 12l4-7 4 7z" fill={colors.indicator} stroke="none" />
        <Path d="M102 5l4 7 4-7z" fill={colors.indicator} opacity={0.3} stroke="none" />
        <Rect transform="translate(66 22)" width={68} height={77} fill={colors.plate} />
        <Rect transform="translate(72 28)" width={56} height={71} fill={colors.wash.brand} />
        <Path d="M100 28v71M20 99h160" />
        <Rect transform="translate(143 49)" width={14} height={26} rx={3} fill={colors.plate} />
        <Circle cx={150} cy={57} r={3} fill={colors.brand} stroke={colors.brand} />
        <Circle cx={150} cy={67} r={3} fill="none" />
      </Svg>
    </View>
  );
}
