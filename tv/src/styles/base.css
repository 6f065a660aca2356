@import '@fontsource/sora/latin-400.css';
@import '@fontsource/sora/latin-600.css';
@import '@fontsource/sora/latin-700.css';
@import '@fontsource/ibm-plex-sans-arabic/arabic-400.css';
@import '@fontsource/ibm-plex-sans-arabic/arabic-600.css';

:root {
  --color-background: #081128;
  --color-text: #fbf6ea;
  --color-text-muted: #b4c0de;
  --color-accent: #ffc94a;
  --color-on-accent: #081128;
  --color-ornament: #c2a565;
  --color-border: #22305a;
  --font-body: 'Sora', 'IBM Plex Sans Arabic', sans-serif;
}

* {
  margin: 0;
  padding: 0;
}

body {
  display: grid;
  place-content: center;
  height: 100vh;
  overflow: hidden;
  background: var(--color-background);
  color: var(--color-text);
  font-family: var(--font-body);
  font-variant-numeric: tabular-nums lining-nums;
  cursor: none;
}
