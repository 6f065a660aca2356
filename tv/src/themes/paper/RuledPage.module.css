.page {
  composes: ornament from '../ornament.module.css';
  outline: 9px double var(--color-text);
  outline-offset: -40px;
  background: var(--photo), var(--color-surface);
}
