.card {
  --amount-size: max(72px, 148px * var(--fit-scale));

  composes: cutCorners from './corners.module.css';
  display: grid;
  place-content: center;
  width: 100%;
  padding: max(24px, 30px * var(--fit-scale)) 40px 22px;
  outline: 3px dotted rgb(from var(--color-background) r g b / 0.5);
  outline-offset: -18px;
  background: var(--color-text);
  color: var(--color-background);
  font-size: max(34px, 48px * var(--fit-scale));
  line-height: 1.25;
  text-align: center;
  clip-path: var(--cut-corners);

  h1:not(.title) {
    font-size: inherit;
    font-weight: 500;
  }

  small {
    font-weight: 600;
  }
}

.title {
  font-family: var(--font-heading);
  font-size: max(56px, 104px * var(--fit-scale));
  font-weight: 600;
}

/* The gap is padding, because a margin is dropped at the top of a page. */
.row {
  padding-top: 14px;
  break-inside: avoid;
}

.tile {
  --amount-size: max(46px, 64px * var(--fit-scale));

  composes: cutCorners from './corners.module.css';
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 28px;
  padding: max(8px, 12px * var(--fit-scale)) 36px;
  background: var(--color-highlight);
  font-size: max(36px, 46px * var(--fit-scale));
  line-height: 1.25;
  text-align: start;
  clip-path: var(--cut-corners);

  /* A portrait screen keeps its ornament, which has the highlight colour, behind the tiles. */
  [data-orientation='portrait'] & {
    background: var(--color-background);
  }

  p {
    min-width: 0;
  }

  small {
    color: var(--color-text-muted);
    font-weight: 400;
  }
}

.amount {
  font-size: var(--amount-size);
  font-variant-numeric: tabular-nums lining-nums;
  font-weight: 600;
  line-height: 1.14;
  white-space: nowrap;

  small {
    font-size: max(30px, 0.46em);
  }
}
