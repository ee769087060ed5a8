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
  stroke-width: 2;
  outline: none;
}

.town {
  color: var(--onSurfaceVariant);
  font-size: 11px;
  text-align: center;
  text-shadow: 0 0 3px var(--land);
}

.marker {
  position: absolute;
  translate: -50% -50%;
  padding: 0;
  border: none;
  background: center / contain;
  cursor: pointer;
}

.group {
  border: 2px solid var(--onBar);
  border-radius: 50%;
  background: var(--bar);
  color: var(--onBar);
  font:
    700 13px Roboto,
    system-ui,
    sans-serif;
}
