/*
 * A slide area may set these for the slides inside it:
 * --slide-align (start or center), --slide-justify, --title-size, --heading-size, --body-size.
 */
.slideArea {
  position: relative;
  isolation: isolate;
  min-width: 0;
  min-height: 0;
}

/* For layouts in which an ordinary slide has no background of its own. */
.slideCard {
  composes: slideArea;

  &:not([data-tone='default']) {
    padding: 36px 52px;
    background: linear-gradient(105deg, var(--color-shade), var(--color-highlight));
  }
}

.footer {
  display: flex;
  min-width: 0;
}
