.screen {
  display: grid;
  grid-template-columns: 980px 940px;
  height: 100%;
}

.instructions {
  display: flex;
  flex-direction: column;
  justify-content: space-between;
  padding: 56px 80px;

  h1 {
    font-size: 96px;
    font-weight: 600;
    line-height: 1.08;
  }

  ol {
    display: grid;
    gap: 26px;
    counter-reset: step;
  }

  li {
    display: grid;
    grid-template-columns: 84px 1fr;
    column-gap: 32px;
    counter-increment: step;

    &::before {
      content: counter(step);
      grid-row: span 2;
      align-self: center;
      border: 3px solid var(--color-ornament);
      border-radius: 50%;
      font-size: 44px;
      font-weight: 600;
      line-height: 78px;
      text-align: center;
    }

    strong {
      font-size: 48px;
      font-weight: 600;
    }
  }

  dl {
    display: grid;
    grid-template-columns: auto 1fr;
    align-items: baseline;
    gap: 8px 28px;
    padding-top: 28px;
    border-top: 2px solid var(--color-border);
  }

  dd {
    justify-self: end;
    font-size: 42px;
    font-weight: 600;
  }

  dt,
  span {
    font-size: 32px;
    color: var(--color-text-muted);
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

.invitation {
  display: grid;
  place-content: end center;
  justify-items: center;
  padding-bottom: 56px;
  background: url('../assets/arch-setup.svg');
  font-size: 36px;

  svg {
    margin-bottom: 32px;
    padding: 40px;
    border-radius: 28px;
    background: #fbf6ea;
  }

  strong {
    font-size: 94px;
  }
}
