/* A tone replaces the colours of a slide area or a backdrop, whatever the theme. */

[data-tone] {
  color: var(--color-text);
}

[data-tone]:not([data-tone='default']) {
  --photo: none;
  --sky: linear-gradient(var(--color-shade), var(--color-surface), var(--color-highlight));
  --color-text-muted: var(--color-text);
  --color-label: var(--color-text);
  --color-accent-text: var(--color-text);
}

[data-tone='urgent'] {
  --color-shade: #870d1b;
  --color-surface: #a5131f;
  --color-highlight: #bc1b26;
  --color-text: var(--color-on-urgent);
}

[data-tone='death'] {
  --color-shade: #0b0c0f;
  --color-surface: #16181d;
  --color-highlight: #292c34;
  --color-text: #f3efe6;
}

[data-tone='accent'] {
  --color-shade: var(--color-accent);
  --color-surface: var(--color-accent);
  --color-highlight: var(--color-accent-highlight);
  --color-text: var(--color-on-accent);
}
