/* A transform, unlike zoom, gives the same line breaks on a 4K TV and in the phone's preview. */
.stage {
  --fit-scale: 1;

  position: fixed;
  top: 50%;
  left: 50%;
  translate: -50% -50%;
  overflow: clip;
  background: var(--color-background);
  color: var(--color-text);
  font-family: var(--font-body);
}
