.path {
  position: absolute;
  overflow: visible;
  fill: var(--color-text);

  :dir(rtl) > & {
    scale: -1 1;
  }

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
}

.glow stop {
  stop-color: #ffe2b0;
}

.night {
  display: none;

  [data-sky='night'] & {
    display: inline;
  }
}
