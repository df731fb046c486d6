import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import type { MapMarker } from '../platform';

/** The side of every marker's touch target. */
export const markerSize = 48;

/** The point of the square that stands on the coordinates, as fractions of its side. */
export const anchorOf = (shape: MapMarker['shape']): { x: number; y: number } => ({
  x: 0.5,
  y: shape === 'pin' ? 0.95 : 0.5,
});

interface Props {
  marker: MapMarker;
  dark: boolean;
  fontFamily?: string;
}

export function MarkerShape({ marker: { shape, color, text }, dark, fontFamily }: Props): ReactElement {
  const contrast = dark ? 'black' : 'white';
  return (
    <View style={[styles.centre, styles.target]} collapsable={false}>
      <View style={[styles.centre, styles[shape], { backgroundColor: color, borderColor: contrast }]}>
        {shape === 'pin' && <View style={[styles.eye, { backgroundColor: contrast }]} />}
        {shape === 'cluster' && (
          <Text allowFontScaling={false} style={[styles.count, { color: contrast, fontFamily }]}>
            {text}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center' },
  target: { width: markerSize, height: markerSize },
  pin: {
    width: 32,
    height: 32,
    borderWidth: 2,
    borderRadius: 16,
    borderBottomRightRadius: 2,
    transform: [{ rotate: '45deg' }],
  },
  eye: { width: 10, height: 10, borderRadius: 5 },
  cluster: { width: 44, height: 44, borderWidth: 3, borderRadius: 22 },
  count: { fontSize: 16, fontWeight: '600' },
  self: { width: 22, height: 22, borderWidth: 4, borderRadius: 11 },
});
