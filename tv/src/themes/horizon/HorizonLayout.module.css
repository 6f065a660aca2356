.layout {
  --clock-size: 200px;
  --time-size: 76px;
  --next-time-size: 76px;
  --secondary-time-size: 62px;
  --prayer-name-size: 38px;
  --secondary-name-size: 36px;

  display: grid;
  grid-template: 790px 218px 72px / 1920px;
}

.scene {
  position: relative;
  isolation: isolate;
  display: grid;
  grid-template: 'header clock' 104px 'slide clock' 448px / minmax(0, 1fr) 530px;
  column-gap: 24px;
  padding: 18px 64px 0;
}

.sky {
  composes: sky from './Sky.module.css';

  /* The sun's path continues below the horizon, and runs in the direction of the times. */
  .scene > & {
    overflow: visible;
  }

  .scene:dir(rtl) > & {
    scale: -1 1;
  }
}

.header {
  grid-area: header;
}

.clock {
  grid-area: clock;
  padding-top: 10px;
  text-align: end;
}

.slide {
  --title-size: 112px;
  --heading-size: 56px;

  composes: slideArea from '../layout.module.css';
}

.prayers {
  display: grid;
  grid-auto-columns: 230px;
  grid-auto-flow: column;
  padding: 40px 40px 8px;

  li {
    border-radius: 24px;
  }
}

.footer {
  composes: footer from '../layout.module.css';
  background: color-mix(in srgb, var(--color-background) 70%, var(--color-surface));
}
