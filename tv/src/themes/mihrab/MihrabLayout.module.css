.layout {
  display: grid;
  grid-template: 1080px / 620px 1300px;
}

.sidebar {
  padding: 40px 48px;
}

.siteName {
  font-size: 44px;
  font-weight: 600;
}

.clock {
  font-size: 176px;
  font-weight: 600;
  line-height: 1.05;
}

.date {
  font-size: 36px;
}

.slideArea {
  padding: 340px 160px 56px;
  background: url('../../assets/arch-slide.svg');
}
