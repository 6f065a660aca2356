/* The parent sets --flap-width and --flap-height, and may set the two colours. */
.flap {
  --upper: var(--flap-upper, var(--color-highlight));
  --lower: var(--flap-lower, color-mix(in srgb, var(--upper) 62%, var(--color-background)));

  position: relative;
  display: block;
  flex: none;
  width: var(--flap-width);
  height: var(--flap-height);
  line-height: calc(var(--flap-height) * 0.95);
  text-align: center;
  white-space: pre;
  /* Size containment keeps a page from breaking through a flap. */
  contain: size;
  perspective: calc(var(--flap-height) * 6);
}

.face {
  position: absolute;
  inset: 0;
  border-radius: calc(var(--flap-height) * 0.07);
  background: linear-gradient(var(--upper) 50%, var(--lower) 50%);

  &::after {
    content: '';
    position: absolute;
    inset: 50% 0 auto;
    height: calc(var(--flap-height) * 0.017);
    translate: 0 -50%;
    background: var(--color-background);
    opacity: var(--flap-seam-opacity, 0.45);
  }
}

.oldLowerHalf {
  composes: face;
  clip-path: inset(50% 0 0);
}

.fallingLeaf {
  composes: face;
  clip-path: inset(0 0 50%);
  animation: fall 160ms var(--flip-delay) ease-in forwards;
}

.landingLeaf {
  composes: oldLowerHalf;
  transform: rotateX(90deg);
  animation: land 140ms calc(var(--flip-delay) + 160ms) ease-out forwards;
}

@keyframes fall {
  to {
    transform: rotateX(-90deg);
  }
}

@keyframes land {
  to {
    transform: rotateX(0);
  }
}
