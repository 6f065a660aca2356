import {
  type CSSProperties,
  type PropsWithChildren,
  type ReactNode,
  useRef,
  useState,
} from 'react';

import { useMeasurement } from '../../components/fitting';
import { useTimeout, useTurn } from '../../rotation/turn';
import styles from './PagedSlide.module.css';
import { paginateContent } from './pagination';

const READING_MS_PER_CHARACTER = 55;

interface PagedSlideProps extends PropsWithChildren {
  /** Repeated on every page, if that leaves room for the rest. */
  header: ReactNode;
  /** Changes when the text changes while the slide is showing. */
  contentKey?: string;
  /** Keeps a page on screen until its text can be read, even past the slide's duration. */
  isProse?: boolean;
  /** Gives header the height that the rest of a single page leaves. */
  hasGrowingHeader?: boolean;
}

/** Shrinks its content to fit, splits it into pages if that is not enough, and times the pages. */
export function PagedSlide(props: PagedSlideProps) {
  const { header, contentKey = '', isProse, hasGrowingHeader, children } = props;
  const boxRef = useRef<HTMLElement>(null);
  const bodyRef = useRef<HTMLDivElement>(null);
  const [{ pageCount, readingMs }, setPagination] = useState({ pageCount: 1, readingMs: 0 });
  const [requestedIndex, setRequestedIndex] = useState(0);
  const pageIndex = Math.min(requestedIndex, pageCount - 1);

  useMeasurement(() => {
    const count = paginateContent(boxRef.current!, bodyRef.current!);
    const characterCount = isProse ? boxRef.current!.textContent.length : 0;
    setPagination({
      pageCount: count,
      readingMs: (characterCount / count) * READING_MS_PER_CHARACTER,
    });
  }, contentKey);

  const turn = useTurn();
  function showNextPage(): void {
    setRequestedIndex((pageIndex + 1) % pageCount);
    if (pageIndex === pageCount - 1) turn.finish();
  }
  useTimeout(showNextPage, Math.max(turn.durationMs, readingMs), `${turn.index} ${pageIndex}`);

  return (
    <article
      ref={boxRef}
      className={styles.box}
      style={{ '--page-index': pageIndex } as CSSProperties}
    >
      <div className={styles.frame} data-growing-header={hasGrowingHeader}>
        <header>{header}</header>
        <div className={styles.viewport}>
          <div ref={bodyRef} className={styles.body}>
            {children}
          </div>
        </div>
      </div>
      {pageCount > 1 && (
        <p className={styles.pageNumber} dir="ltr">
          {pageIndex + 1} / {pageCount}
        </p>
      )}
    </article>
  );
}
