.layout {
  --clock-size: 150px;
  --time-size: 84px;
  --next-time-size: 104px;
  --secondary-time-size: 64px;
  --prayer-name-size: 54px;
  --secondary-name-size: 34px;
  --rule: 2px solid rgb(from var(--color-ornament) r g b / 0.55);

  display: grid;
  grid-template: 224px 1012px 600px 84px / 1080px;
}

.header {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 440px;
  align-items: center;
  gap: 12px;
  padding-inline: 44px;
  border-bottom: var(--rule);

  > [role='timer'] {
    justify-self: end;
  }
}

.slide {
  --slide-align: center;
  --title-size: 108px;

  composes: slideArea from '../layout.module.css';
  padding: 84px;

  [data-theme='mihrab'] & {
    padding: 276px 116px 28px;
  }

  [data-theme='horizon'] & {
    padding: 56px 64px 170px;
  }

  [data-theme='songket'] & {
    padding: 108px 64px;
  }
}

.times {
  display: grid;
  grid-template-columns: 1fr 220px;
  gap: 32px;
  padding: 24px 32px;
  border-block: var(--rule);
}

.prayers,
.secondary {
  display: flex;
  flex-direction: column;

  li {
    flex: auto;
  }
}

.prayers li {
  padding-inline: 28px;
  border-radius: 22px;

  &[aria-current] {
    padding-block: 10px;
  }
}

.secondary {
  padding-inline-start: 24px;
  border-inline-start: 2px solid var(--color-border);
}

.footer {
  composes: footer from '../layout.module.css';
}
