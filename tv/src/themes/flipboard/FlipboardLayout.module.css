.layout {
  --clock-size: 176px;
  --time-size: 86px;
  --next-time-size: 90px;
  --secondary-time-size: 72px;
  --prayer-name-size: 38px;
  --secondary-name-size: 36px;
  --name-size: 80px;
  --ticker-size: 44px;

  display: grid;
  grid-template: 230px 196px 578px 76px / 1920px;
}

.header {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: end;
  gap: 18px;
  padding: 0 56px 20px;

  bdi {
    text-transform: uppercase;
  }
}

.clock {
  --flap-seam-opacity: 1;

  display: flex;
  align-items: end;
  gap: 18px;
  min-width: 580px;
  justify-content: end;

  :dir(rtl) > & {
    justify-content: start;
  }
}

.seconds {
  color: var(--color-text-muted);
  font-size: 84px;
  line-height: 1;
}

.prayers {
  display: flex;
  gap: 8px;
  margin-inline: 56px;

  li {
    flex: auto;
    row-gap: 4px;
    border-radius: 14px;
    text-transform: uppercase;
  }

  li:not([aria-current]) {
    background: var(--color-surface);
  }

  small {
    text-transform: none;
  }
}

.slide {
  --title-size: 140px;
  --heading-size: 58px;
  --body-size: 62px;
  --title-case: uppercase;

  composes: slideCard from '../layout.module.css';
  margin: 16px 0;
  padding: 8px 56px;
  background: var(--photo);

  &:not([data-tone='default']) {
    margin-inline: 56px;
    border-radius: 14px;
  }
}

.footer {
  composes: footer from '../layout.module.css';
  background: var(--color-surface);
}
