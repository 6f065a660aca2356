/* Its own compositor layer, so that a new slide does not rasterize the ornament again. */
.ornament {
  position: absolute;
  inset: 0;
  z-index: -1;
  overflow: clip;
  direction: ltr;
  will-change: transform;

  > * {
    position: absolute;
  }
}
