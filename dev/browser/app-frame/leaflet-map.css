/* A phone's map follows the colour scheme, and the app chooses its track colour for that. */
@media (prefers-color-scheme: dark) {
  .leaflet-tile-pane {
    filter: invert(1) hue-rotate(180deg);
  }
}
