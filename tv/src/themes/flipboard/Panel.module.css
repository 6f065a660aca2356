.panel {
  composes: ornament from '../ornament.module.css';
  margin: 28px;
  border-radius: 18px;
  background: var(--photo), linear-gradient(var(--color-surface), var(--color-shade));
}
