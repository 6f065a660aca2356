.ticker {
  --scroll-end: -100%;

  display: flex;
  flex: 1;
  min-width: 0;
  overflow: clip;
  white-space: nowrap;

  &:dir(rtl) {
    --scroll-end: 100%;
  }

  p {
    display: flex;
    flex: none;
    min-width: 100%;
  }

  span {
    display: flex;
    align-items: center;
    gap: 24px;
    padding-inline-start: 44px;
  }

  svg {
    color: var(--color-label);
  }

  &[data-motion='loop'] p {
    animation: scroll linear infinite;
  }

  /* The delay leaves time to read the first words. */
  &[data-motion='once'] p {
    animation: scroll linear forwards;
    animation-delay: 2s;
  }
}

@keyframes scroll {
  to {
    transform: translateX(var(--scroll-end));
  }
}
