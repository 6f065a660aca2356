.footer {
  display: flex;
  flex: 1;
  min-width: 0;
  height: 100%;
  font-size: var(--ticker-size, 38px);
}

.strip {
  composes: footer;
  background: var(--color-surface);
  font-weight: 600;
}

.chip {
  display: flex;
  flex: none;
  align-items: center;
  gap: 20px;
  padding-inline: 32px;
  font-weight: 600;
  white-space: nowrap;

  small {
    font-size: 32px;
    font-weight: 400;
  }
}

.accentChip {
  composes: chip;
  background: var(--color-accent);
  color: var(--color-on-accent);
  font-size: 42px;
}

.faultChip {
  composes: chip;
  background: var(--color-text);
  color: var(--color-background);
  font-size: 32px;
}

.stripLabel {
  composes: chip;
  background: var(--color-text);
  color: var(--color-surface);
  text-transform: uppercase;
}
