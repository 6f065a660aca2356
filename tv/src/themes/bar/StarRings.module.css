.ground {
  composes: ornament from '../ornament.module.css';
  background:
    var(--photo),
    linear-gradient(105deg, var(--color-shade), var(--color-surface) 45%, var(--color-highlight))
      var(--color-surface);

  :dir(rtl) > & svg {
    scale: -1 1;
  }

  polygon {
    fill: none;
    stroke: var(--color-text);
    stroke-width: 3;
    opacity: 0.07;
  }
}
