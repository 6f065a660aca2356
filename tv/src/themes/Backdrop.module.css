.backdrop {
  position: absolute;
  inset: 0;
  isolation: isolate;
  background: var(--color-background);
}

.content {
  position: absolute;
  inset: 170px 310px;
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  text-align: center;

  [data-theme='mihrab'] & {
    inset-block: 220px 120px;
  }

  [data-theme][data-orientation='portrait'] & {
    inset: 340px 110px;
  }
}
