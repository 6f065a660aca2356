.labels,
.row {
  display: flex;
  justify-content: space-between;
  text-transform: uppercase;
}

.labels {
  margin-bottom: 6px;
  color: var(--color-text-muted);
  font-size: 30px;

  p {
    width: var(--flap-width);
  }

  [data-amount]:dir(ltr) {
    text-align: end;
  }
}

.row {
  --flap-height: max(54px, 70px * var(--fit-scale));

  padding-bottom: max(6px, 10px * var(--fit-scale));
  font-family: var(--font-numeric);
  font-size: 47px;
  font-weight: 600;
  break-inside: avoid;

  > div {
    display: grid;
    gap: 3px;
  }

  [data-alert='true'] {
    --flap-upper: #b5222a;
    --flap-lower: #9d1a22;

    color: var(--color-on-urgent);
  }
}

/* The gaps between flaps are drawn on one wide flap, which flips as a single layer. */
.letters {
  display: flex;
  height: 100%;
  background: linear-gradient(to right, transparent 27px, var(--color-background) 0) 0 / 29px;

  span {
    flex: none;
    width: 29px;
    padding-right: 2px;
  }
}

.joinedText {
  display: block;
  padding-inline: 14px;
  font-size: 35px;
  text-align: start;
}
