import { signatureBox, signaturePath, type Signature } from '@emt/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Fact, Plate, useTheme } from '../../design';
import { useLanguage } from '../../hooks';

const { width, height } = signatureBox;

/** The signature box, scaled to its parent's width. Touches pass through it. */
export function SignatureInk({ strokes }: Pick<Signature, 'strokes'>): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.box}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        <Path d={`M${width * 0.06} ${height * 0.8}H${width * 0.94}`} stroke={colors.edge} strokeWidth={2} />
        <Path
          d={signaturePath(strokes)}
          fill="none"
          stroke={colors.ink}
          strokeWidth={4}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

export function SignaturePlate({ name, strokes, at }: Pick<Signature, 'name' | 'strokes' | 'at'>): ReactNode {
  const { t, format } = useLanguage();
  return (
    <Plate>
      <View role="img" aria-label={t('signature.title')} style={styles.kept}>
        <SignatureInk strokes={strokes} />
      </View>
      <Fact label={format.dateTime(at)} value={name} />
    </Plate>
  );
}

const styles = StyleSheet.create({
  box: { width: '100%', aspectRatio: width / height, pointerEvents: 'none' },
  kept: { maxWidth: 360 },
});
