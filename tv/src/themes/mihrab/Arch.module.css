.lattice {
  composes: ornament from '../ornament.module.css';
  background: var(--color-background);
}

.stars {
  inset: 0;
  background: var(--color-lattice);
  mask: url('../../assets/lattice-star.svg') top center;
}

.strapwork {
  inset: 0;
  background:
    linear-gradient(transparent, rgb(from var(--color-background) r g b / 0.82)),
    url('../../assets/lattice.svg') top center;
}

.band {
  fill: var(--color-background);
  stroke: var(--color-background);
  stroke-width: 22;
}

.outline {
  fill: none;
  stroke: var(--color-ornament);
}

.beads {
  composes: outline;
  stroke-width: 8;
  stroke-dasharray: 0 22;
  stroke-linecap: round;
  opacity: 0.8;
}

.niche {
  inset: 0;
  background:
    var(--photo),
    radial-gradient(
      80% 90% at 50% 17%,
      var(--color-highlight),
      var(--color-surface),
      var(--color-shade)
    );
}

.lamp {
  fill: var(--color-text);
  filter: drop-shadow(0 0 26px rgb(255 255 255 / 0.9));
}
