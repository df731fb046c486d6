[data-touchable] {
  touch-action: manipulation;
  user-select: none;
}

[data-touchable]:not([aria-disabled]) {
  cursor: pointer;
}

[data-touchable]:not([aria-disabled]):active {
  opacity: 0.65;
}

/* Isolated, or Leaflet's own stacking would cover the screen's buttons. */
.site-map {
  position: absolute;
  inset: 0;
  isolation: isolate;
}

.site-map > div {
  height: 100%;
  background: none;
}

/* Tile servers draw for daylight only. */
.site-map-dark :is(.leaflet-tile-pane, .leaflet-control-attribution) {
  filter: invert(0.92) hue-rotate(180deg) saturate(0.6);
}
