import { useBoardState } from '../board/board-state';
import { Footer } from '../board/Footer';
import { Caption, MediaScreen } from '../board/MediaScreen';
import { StatusChip } from '../board/StatusChip';
import { UrgentStrip, useUrgentAnnouncements } from '../board/UrgentStrip';
import { usePreviewCapture } from '../hooks/usePreviewCapture';
import { useSite } from '../site';
import { useSlides } from '../slides/useSlides';
import { useWelcomeSlide } from '../slides/kinds/welcome';
import { ThemeLayout } from '../themes/ThemeLayout';
import { SlideBoundary } from './SlideBoundary';
import styles from './Slideshow.module.css';
import { TurnContext } from './turn';
import { useRotation } from './useRotation';

// Longer than the entrance animation, so that the phone's preview shows the settled slide.
const CAPTURE_DELAY_MS = 500;

/** The theme's layout with the rotating slides. */
export function Slideshow() {
  const { box, theme } = useSite();
  const { now, prayer } = useBoardState();
  // The hall is full just before the azan, so an urgent announcement is a strip until the prayer.
  const isPreAzan = prayer.phase.name === 'pre_azan';
  const hasStrip = useUrgentAnnouncements().length > 0 && isPreAzan;
  const slides = useSlides().filter(({ isUrgent }) => !(isUrgent && isPreAzan));
  const [slide, turn] = useRotation(slides, useWelcomeSlide(), now);
  usePreviewCapture(
    slide.title,
    JSON.stringify([slide.key, box.version, theme, hasStrip]),
    slide.isUrgent ? 0 : CAPTURE_DELAY_MS,
  );

  const content = (
    <div key={slide.key} className={slide.isUrgent ? styles.slide : styles.enteringSlide}>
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
          tone={slide.tone ?? 'default'}
          slide={!slide.coverage && content}
          footer={hasStrip ? <UrgentStrip /> : <Footer />}
        />
      </div>
      {slide.coverage && <MediaScreen caption={notice || title}>{content}</MediaScreen>}
    </>
  );
}
