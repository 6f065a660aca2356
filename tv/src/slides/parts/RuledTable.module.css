.grid {
  --row-size: max(38px, 54px * var(--fit-scale));
  --edge: left;
  --far-edge: right;

  display: grid;
  align-items: center;
  column-gap: 28px;
  text-align: var(--edge);

  &:dir(rtl) {
    --edge: right;
    --far-edge: left;
  }

  [data-amount] {
    text-align: var(--far-edge);
    white-space: nowrap;
  }
}

.labels {
  composes: grid;
  padding-bottom: 8px;
  border-bottom: 3px solid var(--color-ornament);
  color: var(--color-text-muted);
  font-size: 28px;
  font-weight: 600;
  text-transform: uppercase;
}

.row {
  composes: grid;
  padding-block: calc(22px * var(--fit-scale) - 2px);
  border-bottom: 2px solid rgb(from var(--color-text) r g b / 0.16);
  font-size: var(--row-size);
  break-inside: avoid;

  p,
  small {
    line-height: calc(var(--leading) + 0.04);
  }

  small:dir(rtl) {
    padding-top: 6px;
  }

  small {
    display: block;
    color: var(--color-text-muted);
    font-size: max(30px, 0.72em);
  }

  mark {
    display: inline-block;
    padding: 0 14px;
    border-radius: 8px;
    background: var(--color-urgent);
    color: var(--color-on-urgent);
    font-size: max(28px, 0.66em);
    font-weight: 600;
    text-transform: uppercase;
  }

  > :first-child p {
    color: var(--color-label);
  }

  &[data-current='true'] p,
  [data-amount] p {
    color: var(--color-text);
    font-weight: 600;
  }

  [data-amount] p {
    font-variant-numeric: tabular-nums lining-nums;
  }
}
