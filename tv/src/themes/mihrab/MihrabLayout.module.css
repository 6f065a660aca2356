.layout {
  --clock-size: 172px;
  --time-size: 76px;
  --next-time-size: 92px;
  --prayer-name-size: 46px;
  --ticker-size: 36px;

  display: grid;
  grid-template: 'sidebar slide' 996px 'sidebar footer' 84px / 620px 1300px;
}

.sidebar {
  display: flex;
  flex-direction: column;
  grid-area: sidebar;
  padding: 16px 42px 36px;
  border-inline-end: 2px solid rgb(from var(--color-ornament) r g b / 0.65);
}

.prayers {
  display: flex;
  flex: 1;
  flex-direction: column;
  margin: 14px -22px 10px;

  li {
    flex: auto;
    padding-inline: 22px;
    border-radius: 22px;
  }

  li[aria-current] {
    padding-block: 12px;
  }
}

.secondary {
  display: flex;
  justify-content: space-between;
  padding-top: 18px;
  border-top: 2px solid var(--color-border);
}

.slide {
  --slide-align: center;

  composes: slideArea from '../layout.module.css';
  padding: 286px 170px 28px;
}

.footer {
  composes: footer from '../layout.module.css';
  border-top: 2px solid rgb(from var(--color-ornament) r g b / 0.65);
}
