import { useBoardState } from '../board/board-state';
import { Footer } from '../board/Footer';
import { Caption, MediaScreen } from '../board/MediaScreen';
import { StatusChip } from '../board/StatusChip';
import { UrgentStrip } from '../board/UrgentStrip';
import { usePreviewCapture } from '../hooks/usePreviewCapture';
import { useSite } from '../site';
import { useWelcomeSlide } from '../slides/kinds/welcome';
import { useSlides } from '../slides/useSlides';
import { ThemeLayout } from '../themes/ThemeLayout';
import { SlideBoundary } from './SlideBoundary';
import styles from './Slideshow.module.css';
import { TurnContext } from './turn';
import type { Slide } from './types';
import { useRotation } from './useRotation';

// Longer than the entrance animation, so that the phone's preview shows the settled slide.
const CAPTURE_DELAY_MS = 500;

function Rotation({ slides }: { slides: Slide[] }) {
  const { box, theme } = useSite();
  const { now, prayer } = useBoardState();
  // The hall is full just before the azan, so an urgent announcement is a strip until the prayer.
  const isPreAzan = prayer.phase.name === 'pre_azan';
  const hasStrip = isPreAzan && slides.some(({ isUrgent }) => isUrgent);
  const rotatingSlides = hasStrip ? slides.filter(({ isUrgent }) => !isUrgent) : slides;
  const [slide, turn] = useRotation(rotatingSlides, useWelcomeSlide(), now);
  usePreviewCapture(
    slide.title,
    JSON.stringify([slide.key, box.version, theme, hasStrip]),
    slide.isUrgent ? 0 : CAPTURE_DELAY_MS,
  );

  const { tone = 'default' } = slide;
  const content = (
    <div
      key={slide.key}
      className={slide.isUrgent ? styles.slide : styles.enteringSlide}
      data-tone={tone}
    >
      <SlideBoundary onError={turn.fail}>
        <TurnContext value={turn}>{slide.content}</TurnContext>
      </SlideBoundary>
    </div>
  );
  const notice = hasStrip ? <UrgentStrip /> : isPreAzan && <StatusChip />;
  const title = slide.coverage === 'captioned' && <Caption title={slide.title} />;
  return (
    <>
      {/* The layout stays mounted under a poster or a video, so that the ticker does not restart. */}
      <div className={slide.coverage && styles.covered}>
        <ThemeLayout
          tone={tone}
          slide={!slide.coverage && content}
          footer={hasStrip ? <UrgentStrip /> : <Footer />}
        />
      </div>
      {slide.coverage && <MediaScreen caption={notice || title}>{content}</MediaScreen>}
    </>
  );
}

/** The theme's layout with the rotating slides. A change of slide does not build the list again. */
export function Slideshow() {
  return <Rotation slides={useSlides()} />;
}
