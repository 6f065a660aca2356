/* Chromium discards a hidden or transparent layer, but keeps one that is covered or clipped away. */
.layers {
  position: absolute;
  inset: 0;
  z-index: -1;
  overflow: clip;
  visibility: visible;

  > div {
    position: absolute;
    inset: 0;
    will-change: translate;
  }

  > [data-active='false'] {
    translate: 0 101%;
  }
}
