.path {
  z-index: 1;
  overflow: visible;
  fill: var(--color-text);

  polyline {
    fill: none;
    stroke: var(--color-text);
    stroke-width: 4;
    stroke-linecap: round;
    opacity: 0.8;
  }
}

.remaining {
  stroke-dasharray: 0 14;
}

.nextMarker {
  fill: var(--color-accent);
  stroke: var(--color-background);
  stroke-width: 4;
}

.sun {
  fill: #fffbef;
  filter: drop-shadow(0 0 18px #ffe2b0) drop-shadow(0 0 56px #ffc98a);
}

.night {
  display: none;

  [data-sky='night'] & {
    display: inline;
  }
}
