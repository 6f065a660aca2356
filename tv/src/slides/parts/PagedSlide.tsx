import {
  type CSSProperties,
  type PropsWithChildren,
  type ReactNode,
  useRef,
  useState,
} from 'react';

import { SCALES, shrinkToFit, useMeasurement } from '../../components/fitting';
import { useTimeout, useTurn } from '../../rotation/turn';
import styles from './PagedSlide.module.css';

const READING_MS_PER_CHARACTER = 55;
// A line's box can be taller than the line, without any ink outside it.
const MAX_OVERHANG_PX = 12;

interface PagedSlideProps extends PropsWithChildren {
  /** Repeated on every page. */
  header: ReactNode;
  /** Changes when the text changes while the slide is showing. */
  contentKey?: string;
  /** Keeps a page on screen until its text can be read, even past the slide's duration. */
  isProse?: boolean;
}

/** Returns the page count. The pages are CSS columns, each as large as the space under the header. */
function paginate(box: HTMLElement, body: HTMLElement): number {
  box.dataset.paged = 'false';
  if (shrinkToFit(box)) return 1;
  box.dataset.paged = 'true';
  const gap = parseFloat(getComputedStyle(body).columnGap);
  const countPages = (scale: number) => {
    box.style.setProperty('--fit-scale', String(scale));
    return Math.round((body.scrollWidth + gap) / (body.clientWidth + gap));
  };
  // The largest text that needs no more pages than the smallest does, which also evens them out.
  const smallestScale = SCALES.at(-1)!;
  const pageCount = countPages(smallestScale);
  const hasRoom = () =>
    body.clientHeight >= box.clientHeight / 2 &&
    body.scrollHeight <= body.clientHeight + MAX_OVERHANG_PX;
  const scale = SCALES.find((candidate) => countPages(candidate) <= pageCount && hasRoom());
  return countPages(scale ?? smallestScale);
}

/** Shrinks its content to fit, splits it into pages if that is not enough, and times the pages. */
export function PagedSlide({ header, contentKey = '', isProse, children }: PagedSlideProps) {
  const boxRef = useRef<HTMLElement>(null);
  const bodyRef = useRef<HTMLDivElement>(null);
  const [{ pageCount, readingMs }, setPagination] = useState({ pageCount: 1, readingMs: 0 });
  const [requestedIndex, setRequestedIndex] = useState(0);
  const pageIndex = Math.min(requestedIndex, pageCount - 1);

  useMeasurement(() => {
    const count = paginate(boxRef.current!, bodyRef.current!);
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
    <article ref={boxRef} className={styles.box}>
      <div className={styles.frame}>
        <header>{header}</header>
        <div className={styles.viewport}>
          <div
            ref={bodyRef}
            className={styles.body}
            style={{ '--page-index': pageIndex } as CSSProperties}
          >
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
