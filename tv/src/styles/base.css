@import './fonts.css';
@import './tones.css';

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

body {
  overflow: hidden;
  background: #000;
  font-synthesis: none;
  font-variant-numeric: lining-nums;
  cursor: none;
}

svg {
  flex: none;
}

/* Arabic vowel marks need more room between lines than Latin text does. */
[dir]:dir(ltr) {
  --leading: 1.14;
}

[dir]:dir(rtl) {
  --leading: 1.56;
}

time {
  direction: ltr;
  unicode-bidi: isolate;
  font-family: var(--font-numeric);
  font-kerning: none;
  font-variant-numeric: tabular-nums lining-nums;
  white-space: nowrap;
}
