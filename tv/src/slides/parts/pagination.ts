/** Pages are CSS columns, each as large as the slide. data-paging on the box says which element has them. */
import { FIT_SCALES, shrinkToFit } from '../../components/fitting';

// A line's box can be taller than the line, without any ink outside it.
const MAX_OVERHANG_PX = 12;
const MIN_BODY_HEIGHT_RATIO = 0.4;
const SMALLEST_SCALE = FIT_SCALES.at(-1)!;

function countPages(box: HTMLElement, columns: Element, scale: number): number {
  box.style.setProperty('--fit-scale', String(scale));
  const gap = parseFloat(getComputedStyle(columns).columnGap);
  return Math.round((columns.scrollWidth + gap) / (columns.clientWidth + gap));
}

/** Fits the content of box, of which body is the part under the header. Returns the page count. */
export function paginateContent(box: HTMLElement, body: HTMLElement): number {
  box.dataset.paging = 'none';
  if (shrinkToFit(box)) return 1;

  // The largest text that needs no more pages than the smallest does, which also evens them out.
  box.dataset.paging = 'body';
  const pageCount = countPages(box, body, SMALLEST_SCALE);
  const isBodyFitting = () =>
    body.clientHeight >= box.clientHeight * MIN_BODY_HEIGHT_RATIO &&
    body.scrollHeight <= body.clientHeight + MAX_OVERHANG_PX;
  if (FIT_SCALES.some((scale) => countPages(box, body, scale) === pageCount && isBodyFitting())) {
    return pageCount;
  }

  // The header is too large to repeat, so it is paged with the body.
  box.dataset.paging = 'whole';
  return countPages(box, box.firstElementChild!, SMALLEST_SCALE);
}
