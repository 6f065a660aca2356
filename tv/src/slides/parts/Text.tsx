import styles from './Text.module.css';

type TextVariant =
  | 'eyebrow'
  | 'title'
  | 'lead'
  | 'body'
  | 'detail'
  | 'arabic'
  | 'badge'
  | 'alertBadge'
  | 'urgentLabel';

interface TextProps {
  variant: TextVariant;
  children: string | null | undefined;
}

/** A block of slide text in its own reading direction. It renders nothing for an empty text. */
export function Text({ variant, children }: TextProps) {
  if (!children) return null;
  const Element = variant === 'title' ? 'h1' : 'p';
  return (
    <Element className={`${styles.text} ${styles[variant]}`} dir="auto">
      {children}
    </Element>
  );
}
