/* The colour variables come from the style sheet that the server inlines in the page. */

#map {
  font-family: inherit;
}

.chart {
  position: absolute;
  width: 100%;
  height: 100%;
  font-size: 11px;
  pointer-events: none;
}

.grid {
  fill: var(--muted);
}

.grid path {
  stroke: var(--graticule);
}

.grid .place {
  fill: var(--text);
}

/* Above Leaflet's map pane. */
.scale {
  z-index: 500;
  fill: var(--text);
}

.scale path {
  fill: none;
  stroke: var(--text);
  stroke-width: 1.5;
}

.track {
  stroke: var(--accent);
}

.gap {
  stroke-dasharray: 3 7;
}

.marker {
  stroke: var(--panel);
  stroke-width: 2;
  stroke-linejoin: round;
}

.marker .halo {
  stroke: none;
  opacity: 0.2;
}

.marker-boat {
  fill: var(--signal);
}

.marker-lastKnown,
.disconnected .marker-boat {
  fill: var(--muted);
  stroke: var(--surface);
}

.marker-start {
  fill: var(--surface);
  stroke: var(--accent);
  stroke-width: 3;
}

.marker-end {
  fill: var(--text);
  stroke: var(--surface);
  stroke-width: 3;
}

#map .leaflet-bar,
.recentre {
  overflow: hidden;
  border: 1px solid var(--graticule);
  border-radius: 6px;
  box-shadow: none;
}

#map .leaflet-bar a,
.recentre {
  min-width: 48px;
  height: 48px;
  border-color: var(--graticule);
  background: var(--surface);
  color: var(--accent);
  line-height: 46px;
}

#map .leaflet-bar a:active,
.recentre:active {
  opacity: 0.6;
}

.recentre {
  position: absolute;
  top: 24px;
  right: 10px;
  z-index: 1000;
  padding: 0 16px;
  font: inherit;
  font-size: 1rem;
  font-weight: 600;
  cursor: pointer;
}

#map .leaflet-control-attribution {
  background: var(--surface);
  color: var(--muted);
}

#map .leaflet-control-attribution a {
  color: var(--accent);
}

@media (prefers-color-scheme: dark) {
  .leaflet-tile-pane {
    filter: invert(1) hue-rotate(180deg) brightness(0.9);
  }
}
