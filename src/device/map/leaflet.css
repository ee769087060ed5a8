.leaflet-container {
  position: absolute !important;
  inset: 0;
  z-index: 0;
  background: var(--sea);
  font-family: Roboto, system-ui, sans-serif;
}

.land,
.abroad {
  fill: var(--land);
  fill-opacity: 1;
  stroke: var(--coast);
  stroke-width: 0.75;
}

.abroad {
  fill: var(--abroad);
}

.territory {
  fill: var(--territory);
  stroke: var(--territory);
  fill-opacity: 0.15;
  stroke-width: 2;
  outline: none;
}

.territory.selected {
  fill-opacity: 0.4;
  stroke-width: 4;
}

.town {
  border-radius: 50%;
  background: var(--outline);
}

.town span {
  position: absolute;
  top: 100%;
  left: 50%;
  translate: -50%;
  color: var(--onSurfaceVariant);
  font-size: 12px;
  line-height: 16px;
  white-space: nowrap;
  text-shadow:
    0 0 2px var(--land),
    0 0 3px var(--land);
}

.leaflet-container .leaflet-control-scale-line,
.leaflet-container .leaflet-control-attribution.leaflet-control {
  border-color: var(--onSurfaceVariant);
  background: color-mix(in srgb, var(--surface) 90%, transparent);
  color: var(--onSurfaceVariant);
  font-size: 11px;
  text-shadow: none;
}

.marker,
.own-position {
  position: absolute;
  translate: -50% -50%;
}

.marker {
  padding: 0;
  border: none;
  background: none;
  cursor: pointer;
}

.marker-picture {
  position: relative;
  display: block;
  flex: none;
  box-sizing: border-box;
  font-family: Roboto, system-ui, sans-serif;
  font-weight: 700;
  text-align: center;
}

.own-position {
  pointer-events: none;
}
