.heading {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: var(--slide-align, start);
  column-gap: 28px;
  margin-bottom: max(10px, 22px * var(--fit-scale));

  h1 {
    font-family: var(--font-heading);
    font-size: max(52px, var(--heading-size, 68px) * var(--fit-scale));
    font-weight: 600;
    line-height: calc(var(--leading) + 0.06);
    text-transform: var(--title-case, none);
  }

  p {
    color: var(--color-label);
    font-size: max(32px, 40px * var(--fit-scale));
  }
}
