import styles from './RuledPage.module.css';

export function RuledPage() {
  return <div className={styles.page} />;
}
