import type { Point } from '@emt/domain';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE, type LatLng } from 'react-native-maps';
import type { MapProps } from '../platform';
import { mapPadding } from '../shared/map-padding';
import { anchorOf, MarkerShape } from '../shared/marker-shape';

/** In a right-to-left layout the pins would point sideways. */
const unmirrored = { direction: 'ltr' } as const;
const worldWidthAtZoom0 = 256;

/** About 200 m. Fitted to a lone point, the map would zoom in until no street is left in view. */
const surroundDegrees = 0.002;

const cornersAround = ({ lat, lng }: Point): LatLng[] =>
  [-surroundDegrees, surroundDegrees].map((step) => ({ latitude: lat + step, longitude: lng + step }));

export function GoogleMap({ markers, focus, onMoved, dark }: MapProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const [ready, setReady] = useState(false);
  const [width, setWidth] = useState(0);
  const laidOut = ready && width > 0;

  useEffect(() => {
    if (laidOut && focus.length > 0) {
      mapRef.current?.fitToCoordinates(focus.flatMap(cornersAround), { edgePadding: mapPadding });
    }
  }, [laidOut, focus]);

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={[StyleSheet.absoluteFill, unmirrored]}
      userInterfaceStyle={dark ? 'dark' : 'light'}
      // The zoom level is read off the region's width, which holds only while the map is flat and north is up.
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setReady(true)}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onRegionChangeComplete={({ latitude: lat, longitude: lng, latitudeDelta, longitudeDelta }) => {
        const zoom = Math.log2((360 * width) / (worldWidthAtZoom0 * longitudeDelta));
        if (laidOut) onMoved({ lat, lng, latSpan: latitudeDelta, lngSpan: longitudeDelta, zoom });
      }}
    >
      {markers.map((marker) => (
        <Marker
          key={marker.id}
          coordinate={{ latitude: marker.lat, longitude: marker.lng }}
          anchor={anchorOf(marker.shape)}
          zIndex={marker.shape === 'self' ? 0 : 1}
          accessibilityLabel={marker.label}
          onPress={() => marker.onPress?.()}
        >
          <MarkerShape marker={marker} dark={dark} />
        </Marker>
      ))}
    </MapView>
  );
}
