import { limits, signatureBox, type Signature } from '@emt/domain';
import { useState, type Dispatch, type ReactNode, type SetStateAction } from 'react';
import { Platform, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { edged, filled, size, useTheme } from '../../design';
import { useLanguage } from '../../hooks';
import { SignatureInk } from './signature-ink';

type Strokes = Signature['strokes'];

/** A finger that has moved less than this, in the box's units, adds no point. */
const leastMove = 3;

export const isFull = (strokes: Strokes): boolean =>
  strokes.reduce((sum, stroke) => sum + stroke.length / 2, 0) >= limits.signaturePoints;

function extended(strokes: Strokes, x: number, y: number): Strokes {
  const stroke = strokes.at(-1) ?? [];
  const [lastX = x, lastY = y] = stroke.slice(-2);
  return Math.hypot(x - lastX, y - lastY) < leastMove
    ? strokes
    : [...strokes.slice(0, -1), [...stroke, x, y]];
}

interface SignaturePadProps {
  strokes: Strokes;
  onChange: Dispatch<SetStateAction<Strokes>>;
  /** A finger is on the pad, so the screen must not scroll. */
  onDrawing: (drawing: boolean) => void;
}

export function SignaturePad({ strokes, onChange, onDrawing }: SignaturePadProps): ReactNode {
  const { t } = useLanguage();
  const { colors } = useTheme();
  const [scale, setScale] = useState(1);

  function draw({ nativeEvent }: GestureResponderEvent, add: typeof extended): void {
    const inBox = (position: number, length: number): number =>
      Math.min(length, Math.max(0, Math.round(position * scale)));
    const [x, y] = [
      inBox(nativeEvent.locationX, signatureBox.width),
      inBox(nativeEvent.locationY, signatureBox.height),
    ];
    onChange((soFar) => (isFull(soFar) ? soFar : add(soFar, x, y)));
  }

  return (
    <View
      role="img"
      aria-label={t('signature.pad')}
      onLayout={({ nativeEvent: { layout } }) => setScale(signatureBox.width / Math.max(1, layout.width))}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={(event) => {
        onDrawing(true);
        draw(event, (soFar, x, y) => [...soFar, [x, y]]);
        // On Android this keeps a native scroll view from taking the touch.
        return true;
      }}
      onResponderMove={(event) => draw(event, extended)}
      onResponderRelease={() => onDrawing(false)}
      onResponderTerminate={() => onDrawing(false)}
      style={[styles.pad, filled(colors.plate), edged(colors.quiet)]}
    >
      <SignatureInk strokes={strokes} />
    </View>
  );
}

const styles = StyleSheet.create({
  pad: {
    borderWidth: size.hairline,
    borderRadius: size.corner,
    ...Platform.select({ web: { touchAction: 'none', userSelect: 'none' } }),
  },
});
