.card {
  --slide-align: center;
  --title-size: 170px;
  --color-label: var(--color-background);

  margin-bottom: max(16px, 36px * var(--fit-scale));
  padding: max(20px, 44px * var(--fit-scale)) 40px max(6px, 10px * var(--fit-scale));
  border-radius: 18px;
  outline: 2px solid rgb(from var(--color-background) r g b / 0.35);
  outline-offset: -14px;
  background: var(--color-text);
  color: var(--color-background);

  p {
    margin-bottom: 0;
  }
}

.thanks {
  --slide-align: center;
  --body-size: 50px;
}
