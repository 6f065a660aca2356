/* A layout sets --time-size, --next-time-size and --secondary-time-size. */
.item {
  display: grid;
  align-content: center;
  white-space: nowrap;

  b {
    font-size: var(--prayer-name-size, 42px);
    font-weight: 400;
    line-height: 1.2;
  }

  time {
    font-size: var(--time-size);
    font-weight: 600;
    line-height: 1;
  }

  small {
    font-family: var(--font-numeric);
    font-size: 30px;
    font-weight: 600;
    line-height: 1.25;
  }

  &[data-rank='secondary'] {
    --prayer-name-size: var(--secondary-name-size, 32px);
    --time-size: var(--secondary-time-size, 60px);

    color: var(--color-text-muted);

    time {
      font-weight: 400;
    }
  }

  &[data-emphasized] {
    color: var(--color-accent-text);

    b,
    time {
      font-weight: 600;
    }
  }

  &[aria-current] {
    --time-size: var(--next-time-size);
    --flap-upper: var(--color-accent-highlight);
    --flap-lower: color-mix(in srgb, var(--color-accent-highlight) 65%, var(--color-accent));
    --flap-seam-opacity: 0.25;

    background: var(--color-accent);
    color: var(--color-on-accent);

    b {
      font-weight: 600;
    }
  }
}

.line .item {
  grid-template-columns: 1fr auto;
  align-items: center;

  &[aria-current] time {
    grid-row: span 2;
  }
}

.stack .item {
  justify-items: center;
}
