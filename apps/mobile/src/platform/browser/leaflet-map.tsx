import type * as Leaflet from 'leaflet';
import 'leaflet/dist/leaflet.css';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import type { MapProps, MapRegion } from '../platform';
import { mapPadding } from '../shared/map-padding';
import { fontFamily } from './fonts';
import { LeafletMarker, type OpenMap } from './leaflet-marker';

/** Close enough to read street names. The map goes no closer by itself. */
const streetZoom = 16;

/** Leaflet reads its attribution as HTML. */
const asHtml = (text: string): string =>
  Object.assign(document.createElement('span'), { textContent: text }).innerHTML;

function regionOf(map: Leaflet.Map): MapRegion {
  const bounds = map.getBounds();
  const { lat, lng } = bounds.getCenter();
  const [latSpan, lngSpan] = [bounds.getNorth() - bounds.getSouth(), bounds.getEast() - bounds.getWest()];
  return { lat, lng, latSpan, lngSpan, zoom: map.getZoom() };
}

export function LeafletMap({ markers, focus, onMoved, tiles, dark }: MapProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const [open, setOpen] = useState<OpenMap>();
  const moved = useEffectEvent(onMoved);

  useEffect(() => {
    const container = containerRef.current;
    if (!container) return;
    let mounted = true;
    let map: Leaflet.Map | undefined;

    const fit = (leaflet: typeof Leaflet): void => {
      // A hidden tab has no size, and a map laid out then would show the wrong place.
      if (!mounted || container.clientHeight === 0) return;
      if (map) {
        map.invalidateSize();
        return;
      }
      // Leaflet throws if the map is removed in the middle of an animated zoom, as when the network drops.
      const created = leaflet.map(container, {
        zoomAnimation: false,
        fadeAnimation: false,
        zoomControl: false,
        minZoom: 1,
        maxZoom: 19,
      });
      created.attributionControl.setPrefix(false);
      created.fitWorld().on('moveend', () => moved(regionOf(created)));
      map = created;
      setOpen({ leaflet, map });
    };
    const loading = import('leaflet');
    const sizes = new ResizeObserver(() => void loading.then(fit));
    sizes.observe(container);

    return () => {
      mounted = false;
      sizes.disconnect();
      map?.remove();
    };
  }, []);

  useEffect(() => {
    if (!open || focus.length === 0) return;
    open.map.fitBounds(
      focus.map(({ lat, lng }) => [lat, lng]),
      {
        paddingTopLeft: [mapPadding.left, mapPadding.top],
        paddingBottomRight: [mapPadding.right, mapPadding.bottom],
        maxZoom: streetZoom,
      },
    );
  }, [open, focus]);

  useEffect(() => {
    // OpenStreetMap refuses a request that has no Referer.
    const layer = open?.leaflet
      .tileLayer(tiles.url, { attribution: asHtml(tiles.attribution), maxZoom: 19, referrerPolicy: 'origin' })
      .addTo(open.map);
    return () => void layer?.remove();
  }, [open, tiles.url, tiles.attribution]);

  return (
    <div dir="ltr" className={dark ? 'site-map site-map-dark' : 'site-map'}>
      <div ref={containerRef} style={{ fontFamily }} />
      {open &&
        markers.map((marker) => <LeafletMarker key={marker.id} on={open} marker={marker} dark={dark} />)}
    </div>
  );
}
