.picture {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  border: 0;
  object-fit: contain;
}

/* Fills the sides of a poster of another shape. It is blurred while small, which costs little. */
.blurredFill {
  position: absolute;
  top: 47%;
  left: 47%;
  width: 6%;
  height: 6%;
  object-fit: cover;
  filter: blur(9px) brightness(0.45);
  scale: 26;
  will-change: scale;
}
