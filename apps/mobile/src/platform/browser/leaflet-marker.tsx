import type * as Leaflet from 'leaflet';
import { useEffect, useState, type ReactElement } from 'react';
import { createPortal } from 'react-dom';
import { Pressable, View } from 'react-native';
import type { MapMarker } from '../platform';
import { anchorOf, MarkerShape, markerSize } from '../shared/marker-shape';
import { fontFamily } from './fonts';

export interface OpenMap {
  leaflet: typeof Leaflet;
  map: Leaflet.Map;
}

interface Props {
  on: OpenMap;
  marker: MapMarker;
  dark: boolean;
}

/** Leaflet places an empty element, and React draws the marker inside it. */
export function LeafletMarker({ on: { leaflet, map }, marker, dark }: Props): ReactElement {
  const { lat, lng, shape, label, onPress } = marker;
  const [element] = useState(() => document.createElement('div'));

  useEffect(() => {
    const { x, y } = anchorOf(shape);
    const icon = leaflet.divIcon({
      html: element,
      className: '',
      iconSize: [markerSize, markerSize],
      iconAnchor: [x * markerSize, y * markerSize],
    });
    // One's own position lets taps through to the pin of the site that one stands at.
    const placed = leaflet.marker([lat, lng], { icon, keyboard: false, interactive: shape !== 'self' });
    placed.addTo(map);
    return () => void placed.remove();
  }, [leaflet, map, element, lat, lng, shape]);

  const drawing = <MarkerShape marker={marker} dark={dark} fontFamily={fontFamily} />;
  return createPortal(
    onPress ? (
      <Pressable role="button" aria-label={label} onPress={onPress}>
        {drawing}
      </Pressable>
    ) : (
      <View role="img" aria-label={label}>
        {drawing}
      </View>
    ),
    element,
  );
}
