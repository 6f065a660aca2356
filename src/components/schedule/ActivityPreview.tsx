import { SlideLine, SlideMockup } from '@/components/display/SlideMockup';

interface ActivityPreviewProps {
  eyebrow: string;
  title: string;
  details: string;
  highlight: string;
}

/** A sketch of the slide of a kuliah or a programme. */
export function ActivityPreview({ eyebrow, title, details, highlight }: ActivityPreviewProps) {
  return (
    <SlideMockup background="heroOverlay">
      <SlideLine text={eyebrow} variant="eyebrow" color="onHeroSecondary" />
      <SlideLine text={title} variant="title" />
      <SlideLine text={details} variant="caption" />
      <SlideLine text={highlight} variant="label" color="heroAccent" />
    </SlideMockup>
  );
}
