.layout {
  --clock-size: 180px;
  --time-size: 78px;
  --next-time-size: 96px;
  --prayer-name-size: 48px;
  --secondary-name-size: 38px;
  --name-size: 62px;
  --ticker-size: 42px;

  display: grid;
  grid-template:
    'header sidebar' 148px
    'slide sidebar' 848px
    'footer footer' 84px / 1300px 620px;
}

.header {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 460px;
  align-items: center;
  gap: 32px;
  margin-inline: 72px 52px;
  padding-top: 22px;
  border-bottom: 9px double;

  > :last-child {
    text-align: end;
  }
}

.slide {
  --title-size: 128px;
  --heading-size: 100px;
  --body-size: 58px;

  composes: slideCard from '../layout.module.css';
  margin-block: 24px 30px;
  margin-inline: 48px 28px;
  padding: 8px 24px;
  background: var(--photo);

  &:not([data-tone='default']) {
    margin-inline: 72px 52px;
  }
}

.sidebar {
  display: flex;
  flex-direction: column;
  grid-area: sidebar;
  margin-block: 36px 30px;
  padding-inline: 50px 62px;
  border-inline-start: 2px solid;

  > [role='timer'] {
    align-self: end;
    margin-bottom: 12px;
  }
}

.prayers {
  display: flex;
  flex: 1;
  flex-direction: column;

  li {
    flex: auto;
  }

  li:not([aria-current], [aria-current] + li) {
    border-top: 2px solid var(--color-border);
  }

  li[aria-current] {
    margin-inline: -24px;
    padding: 6px 24px;
  }
}

.footer {
  composes: footer from '../layout.module.css';
  grid-area: footer;
  background: var(--color-highlight);
}
