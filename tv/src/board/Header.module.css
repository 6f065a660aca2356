/* A layout sets --clock-size, and may set --name-size and --name-height. */
.clock {
  flex: none;
  font-size: var(--clock-size);
  font-weight: 600;
  line-height: 1;
}

.identity {
  display: flex;
  flex: none;
  align-items: center;
  gap: 18px;
  min-width: 0;

  img,
  .emblem {
    flex: none;
    width: 64px;
    height: 64px;
    object-fit: contain;
    color: var(--color-ornament);
  }
}

.name {
  height: var(--name-height, 100px);

  p {
    font-family: var(--font-heading);
    font-size: max(28px, var(--name-size, 46px) * var(--fit-scale));
    font-weight: 600;
    line-height: 1.15;
  }
}

.mainBoxIcon {
  width: 44px;
  fill: none;
  stroke: var(--color-text-muted);
  stroke-width: 3;
  stroke-linecap: round;
}

.dates {
  flex: none;
  height: 88px;

  p {
    font-size: max(28px, 35px * var(--fit-scale));
    line-height: 1.25;
    white-space: nowrap;
  }

  p + p {
    color: var(--color-text-muted);
  }
}

.inlineDates {
  composes: dates;
  height: 52px;

  > div {
    display: flex;
    gap: 28px;
  }
}
