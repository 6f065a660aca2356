.slide {
  height: 100%;
  text-align: center;
  box-sizing: border-box;
}

.slide[data-variant='urgent'] {
  padding: 40px;
  border-radius: 36px;
  background: linear-gradient(135deg, #870d1b, #bc1b26);
  color: #fff7f0;
}

.label {
  font-size: 48px;
  color: var(--color-ornament);
}

.slide[data-variant='urgent'] .label {
  display: inline-block;
  padding: 4px 28px;
  border-radius: 14px;
  background: #fff7f0;
  color: #a5131f;
  font-weight: 700;
  text-transform: uppercase;
}

.title {
  margin: 20px 0;
  font-size: calc(120px * var(--fit-scale));
  font-weight: 600;
  line-height: 1.15;
}

.body {
  font-size: max(28px, 56px * var(--fit-scale));
  line-height: 1.3;
  white-space: pre-line;
}
