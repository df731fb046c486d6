import type { Point } from '@emt/domain';
import Supercluster from 'supercluster';
import type { MapRegion } from '../../platform/platform';

/** What is still together at this zoom is one address, and is offered as a list. */
const closestZoom = 15;

export interface Cluster<Item> extends Point {
  items: Item[];
  /** Whether moving closer would pull it apart. */
  splits: boolean;
}

/**
 * Indexes the items once, and gives the clusters in a region and for half its size around it, which is what a drag
 * brings into view. A lone pin is a cluster of one.
 */
export function createClusterer<Item>(
  items: readonly Item[],
  placeOf: (item: Item) => Point,
): (region: MapRegion) => Cluster<Item>[] {
  // With the extent of a 256 px tile, the radius is in pixels: a marker's width and a little air.
  const index = new Supercluster<{ item: Item }, object>({
    radius: 52,
    extent: 256,
    maxZoom: closestZoom,
  }).load(
    items.map((item) => {
      const { lat, lng } = placeOf(item);
      return { type: 'Feature', properties: { item }, geometry: { type: 'Point', coordinates: [lng, lat] } };
    }),
  );

  return ({ lat: y, lng: x, latSpan, lngSpan, zoom }) =>
    index
      .getClusters(
        [x - lngSpan, y - latSpan, x + lngSpan, y + latSpan],
        Math.min(Math.round(zoom), closestZoom),
      )
      .map(({ geometry, properties }) => {
        const [lng = 0, lat = 0] = geometry.coordinates;
        if ('item' in properties) return { lat, lng, items: [properties.item], splits: false };
        const id = properties.cluster_id;
        return {
          lat,
          lng,
          items: index.getLeaves(id, Infinity).map((leaf) => leaf.properties.item),
          splits: index.getClusterExpansionZoom(id) <= closestZoom,
        };
      });
}
