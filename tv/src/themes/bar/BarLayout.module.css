.layout {
  --clock-size: 168px;
  --time-size: 82px;
  --next-time-size: 100px;
  --secondary-time-size: 64px;
  --prayer-name-size: 38px;

  display: grid;
  grid-template: 780px 72px 228px / 1920px;
}

.slide {
  --title-size: 150px;
  --heading-size: 76px;
  --body-size: 60px;

  composes: slideArea from '../layout.module.css';
  padding: 112px 72px 40px;

  &[data-urgent='true'] {
    padding-inline-end: 560px;
  }
}

.header {
  position: absolute;
  inset-block-start: 12px;
  inset-inline-end: 72px;
  max-width: 900px;
}

.alertStar {
  position: absolute;
  inset-block-start: 221px;
  inset-inline-end: 100px;

  path {
    fill: var(--color-surface);
  }
}

.footer {
  composes: footer from '../layout.module.css';
  background: var(--color-surface);
}

.dates {
  flex: none;
  align-content: center;
  max-width: 920px;
  padding-inline: 72px 44px;
  background: var(--color-highlight);
}

.bar {
  display: grid;
  grid-template-columns: 424px 1fr;
  align-items: center;

  > [role='timer'] {
    text-align: center;
  }
}

.prayers {
  display: flex;
  height: 100%;
  margin-inline-end: 20px;

  li {
    position: relative;
    flex: auto;
    row-gap: 4px;
  }

  li:not([aria-current], [aria-current] + li)::before {
    content: '';
    position: absolute;
    inset-block: 44px;
    inset-inline-start: 0;
    border-inline-start: 2px solid var(--color-border);
  }

  li[aria-current] {
    padding-inline: 14px;
  }
}
