.highlight {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 32px;
  margin-top: max(10px, 20px * var(--fit-scale));
  padding: max(10px, 22px * var(--fit-scale)) 36px;
  border-radius: 16px;
  background: var(--color-text);
  color: var(--color-background);
  text-align: start;
  break-inside: avoid;

  p {
    flex: 0 1 auto;
    max-width: 50%;
    font-size: max(30px, 36px * var(--fit-scale));
    line-height: 1.25;
  }

  b {
    display: block;
    width: fit-content;
    font-weight: 600;
  }

  strong {
    font-family: var(--font-heading);
    font-size: max(46px, 80px * var(--fit-scale));
    font-weight: 600;
    line-height: var(--leading);
    text-align: end;
  }
}
