.screen {
  display: grid;
  grid-template: 1080px / 980px 940px;

  [data-orientation='portrait'] & {
    grid-template: 920px 1000px / 1080px;
  }

  dt,
  span {
    font-size: 32px;
    color: var(--color-text-muted);
  }
}

.instructions {
  display: flex;
  flex-direction: column;
  justify-content: space-between;
  padding: 56px 72px;

  h1 {
    font-size: 100px;
    font-weight: 600;
    line-height: var(--leading);

    [data-orientation='portrait'] & {
      font-size: 64px;
    }
  }

  ol {
    display: grid;
    gap: 30px;
  }

  li {
    display: grid;
    grid-template-columns: 96px 1fr;
    column-gap: 32px;
  }

  strong {
    font-size: 48px;
    font-weight: 600;
  }

  dl {
    display: grid;
    grid-template-columns: auto 1fr;
    align-items: baseline;
    gap: 10px 20px;
    padding-top: 28px;
    border-top: 2px solid var(--color-border);
  }

  dd {
    justify-self: end;
    font-size: 40px;
    font-weight: 600;
  }
}

.brand {
  display: flex;
  align-items: center;
  gap: 20px;
  font-size: 44px;
  font-weight: 600;

  img {
    width: 64px;
  }
}

.stepNumber {
  display: grid;
  grid-row: span 2;
  place-items: center;
  font-size: 42px;

  > * {
    grid-area: 1 / 1;
  }

  svg {
    color: var(--color-ornament);
  }
}

.invitation {
  position: relative;
  isolation: isolate;
  display: grid;
  place-content: end center;
  justify-items: center;
  padding-bottom: 44px;

  p {
    font-size: 38px;
    color: var(--color-label);
  }

  strong {
    font-size: 90px;
    font-weight: 600;
  }
}

.qrCode {
  margin-bottom: 28px;
  border-radius: 28px;
}
