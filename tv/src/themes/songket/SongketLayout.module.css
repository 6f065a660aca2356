.layout {
  --clock-size: 164px;
  --time-size: 84px;
  --next-time-size: 84px;
  --secondary-time-size: 72px;
  --secondary-name-size: 40px;
  --name-size: 58px;
  --cloth: var(--color-background);

  composes: cutCorners from './corners.module.css';
  position: relative;
  isolation: isolate;
  display: grid;
  grid-template:
    'morning header evening' 196px
    'morning slide evening' 618px
    'footer footer footer' 60px / 250px 1104px 250px;
  gap: 14px 20px;
  padding: 94px 138px 84px;
}

.tiles {
  display: grid;
  grid-auto-rows: 1fr;
  gap: 14px;

  li {
    clip-path: var(--cut-corners);
  }

  li:not([aria-current]) {
    background: var(--color-surface);

    &[data-rank='primary'] {
      background: var(--color-highlight);
    }
  }
}

.morning {
  composes: tiles;
  grid-area: morning;
}

.evening {
  composes: tiles;
  grid-area: evening;
}

.header {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 440px;
  align-items: center;
  padding-inline: 20px;

  > [role='timer'] {
    justify-self: end;
  }
}

.slide {
  --slide-align: center;
  --title-size: 112px;
  --heading-size: 56px;

  composes: slideArea from '../layout.module.css';
  padding: 36px 52px;

  &:has([data-frameless]) {
    padding: 0;

    .panel {
      display: none;
    }
  }
}

.panel {
  height: 100%;
  outline: 3px dotted rgb(from var(--color-ornament) r g b / 0.7);
  outline-offset: -18px;
  background: var(--photo), radial-gradient(var(--color-highlight), var(--color-surface));
  clip-path: var(--cut-corners);
}

.footer {
  composes: footer from '../layout.module.css';
  grid-area: footer;
}
