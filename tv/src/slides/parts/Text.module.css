/* The type scale of every slide. Each size shrinks with --fit-scale down to its own minimum. */
.eyebrow {
  margin-bottom: calc(18px * var(--fit-scale));
  color: var(--color-label);
  font-size: max(34px, 48px * var(--fit-scale));
  line-height: 1.25;
}

.title {
  font-family: var(--font-heading);
  font-size: max(50px, var(--title-size, 120px) * var(--fit-scale));
  font-weight: 600;
  line-height: var(--leading);
  text-transform: var(--title-case, none);
  text-wrap: balance;
  margin-bottom: max(14px, 30px * var(--fit-scale));
}

.lead {
  font-size: max(38px, var(--body-size, 56px) * 1.1 * var(--fit-scale));
  font-weight: 600;
  line-height: calc(var(--leading) + 0.12);
  text-wrap: balance;
}

.body {
  font-size: max(36px, var(--body-size, 56px) * var(--fit-scale));
  line-height: calc(var(--leading) + 0.18);
  white-space: pre-line;
  text-wrap: balance;
}

.detail {
  margin-top: 8px;
  color: var(--color-text-muted);
  font-size: max(32px, 48px * var(--fit-scale));
  line-height: calc(var(--leading) + 0.14);
  text-wrap: balance;
}

.arabic {
  padding-bottom: 0.14em;
  font-family: 'Scheherazade New', var(--font-body);
  font-size: max(60px, var(--arabic-size, 140px) * var(--fit-scale));
  font-weight: 700;
  line-height: 1.75;
  white-space: pre-line;
  text-wrap: pretty;
}

.badge {
  display: inline-block;
  margin-top: calc(32px * var(--fit-scale));
  padding: 0.3em 1.25em;
  background: var(--color-text);
  color: var(--color-surface);
  font-size: max(36px, 54px * var(--fit-scale));
  font-weight: 600;
  line-height: 1.25;
  clip-path: polygon(
    0.65em 0,
    calc(100% - 0.65em) 0,
    100% 50%,
    calc(100% - 0.65em) 100%,
    0.65em 100%,
    0 50%
  );
}

.alertBadge {
  composes: badge;
  background: var(--color-urgent);
  color: var(--color-on-urgent);
  text-transform: uppercase;
}

.urgentLabel {
  composes: badge;
  margin: 0 0 calc(28px * var(--fit-scale));
  text-transform: uppercase;
}

/* Lines of mixed directions share the slide's edge. */
.text {
  text-align: var(--slide-align, left);

  :dir(rtl) > & {
    text-align: var(--slide-align, right);
  }
}
