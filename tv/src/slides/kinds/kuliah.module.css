.speaker {
  display: flex;
  align-items: center;
  justify-content: var(--slide-align, start);
  gap: 32px;
  break-inside: avoid;

  &[data-has-photo='true'] > div {
    --slide-align: initial;
  }

  img {
    flex: none;
    width: max(110px, 190px * var(--fit-scale));
    aspect-ratio: 1;
    border: 4px solid var(--color-ornament);
    border-radius: 50%;
    object-fit: cover;
  }
}
