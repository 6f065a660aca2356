.cities {
  text-align: center;
  text-wrap: balance;
}

/* Inline boxes wrap into lines, between which a page can break. */
.city {
  display: inline-grid;
  justify-items: center;
  min-width: max(232px, 400px * var(--fit-scale));
  max-width: 410px;
  padding: 8px 14px;
  text-align: center;
  vertical-align: top;
  overflow-wrap: anywhere;

  time {
    font-size: max(60px, 92px * var(--fit-scale));
    font-weight: 600;
    line-height: 1.1;
  }

  b {
    font-size: max(32px, 48px * var(--fit-scale));
    font-weight: 600;
    line-height: var(--leading);
  }

  small {
    color: var(--color-text-muted);
    font-size: max(28px, 36px * var(--fit-scale));
    line-height: 1.3;
  }
}

.dial {
  width: calc(250px * var(--fit-scale));
  margin-bottom: 10px;
  fill: #0b1020;
  stroke: #fbf6ea;
  stroke-linecap: round;

  &[data-daytime='true'] {
    fill: #fffdf7;
    stroke: #0b1020;
  }
}

.face {
  stroke: var(--color-ornament);
  stroke-width: 2;
}

.ticks {
  fill: none;
  stroke-width: 3;
  stroke-dasharray: 0 1;
}
