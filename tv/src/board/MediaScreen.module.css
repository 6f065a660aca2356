.screen {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  background: #000;
}

.picture {
  position: relative;
  flex: 1;
  min-height: 0;
  overflow: clip;
}

.bar {
  --clock-size: 72px;
  --time-size: 68px;
  --next-time-size: 68px;
  --prayer-name-size: 36px;

  display: grid;
  grid-template: 'clock caption next' 96px / auto minmax(0, 1fr) auto;
  background: var(--color-background);

  [data-orientation='portrait'] & {
    grid-template: 'caption caption' 84px 'clock next' 96px / minmax(0, 1fr) auto;
  }

  > [role='timer'] {
    align-self: center;
    padding-inline: 44px;
  }
}

.caption {
  display: flex;
  grid-area: caption;
  font-size: 38px;
}

.next {
  display: grid;

  li {
    column-gap: 36px;
    padding-inline: 44px;
  }
}
