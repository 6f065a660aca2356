.layout {
  --clock-size: 200px;
  --time-size: 76px;
  --next-time-size: 84px;
  --secondary-time-size: 62px;
  --prayer-name-size: 38px;
  --secondary-name-size: 36px;
  --name-height: 84px;

  position: relative;
  display: grid;
  grid-template: 'scene' 820px '.' 188px 'footer' 72px / 1920px;
}

.scene {
  position: relative;
  isolation: isolate;
  display: grid;
  grid-area: scene;
  grid-template: 'header clock' 84px 'slide clock' 440px / minmax(0, 1fr) 530px;
  column-gap: 24px;
  padding: 14px 64px 0;
}

.sky {
  composes: sky from './Sky.module.css';

  /* The day runs in the reading direction. */
  :dir(rtl) > & {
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
  padding-bottom: 38px;

  /* The page number is narrow enough to fit in the padding, beside the time of Zohor. */
  article:not([data-paging='none']) {
    height: calc(100% + 38px);
  }
}

.footer {
  composes: footer from '../layout.module.css';
  grid-area: footer;
  background: color-mix(in srgb, var(--color-background) 70%, var(--color-surface));
}
