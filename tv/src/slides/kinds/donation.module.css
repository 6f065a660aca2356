.slide {
  container-type: size;
  height: 100%;
}

.columns {
  --qr-size: min(96cqh, 46cqw);
  --body-size: 44px;

  display: grid;
  grid-template: 100% / minmax(0, 1fr) var(--qr-size);
  align-items: center;
  column-gap: 40px;
  height: 100%;

  /* The padding is the quiet zone that a scanner needs. */
  img {
    width: var(--qr-size);
    height: var(--qr-size);
    padding: 24px;
    border-radius: 24px;
    background: #fff;
    object-fit: contain;
  }
}
