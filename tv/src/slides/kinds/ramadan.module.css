.title {
  font-family: var(--font-heading);
  font-size: max(48px, 84px * var(--fit-scale));
  font-weight: 600;
  line-height: var(--leading);
}

.countdown {
  color: var(--color-countdown);
  font-size: calc(230px * var(--fit-scale));
  font-weight: 600;
  line-height: 1.1;
}
