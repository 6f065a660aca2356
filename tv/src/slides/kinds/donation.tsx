import { getMediaUrl } from '../../api/media';
import { useBranding } from '../../hooks/display-queries';
import { useTurn } from '../../rotation/turn';
import type { Slide } from '../../rotation/types';
import { useSite } from '../../site';
import { HeroSlide } from '../parts/HeroSlide';
import { Text } from '../parts/Text';
import styles from './donation.module.css';

function DonationSlide({ imageKey, message }: { imageKey: string; message: string }) {
  const { text } = useSite();
  const { fail } = useTurn();
  return (
    <div className={styles.slide}>
      <div className={styles.columns}>
        <HeroSlide eyebrow={text.scanToGive} title={text.donation}>
          <Text variant="body">{message}</Text>
        </HeroSlide>
        <img src={getMediaUrl(imageKey)} alt={text.scanToGive} onError={fail} />
      </div>
    </div>
  );
}

export function useDonationSlides(): Slide[] {
  const { text } = useSite();
  const branding = useBranding();
  if (!branding?.donationQrKey) return [];
  return [
    {
      key: `donation:${branding.version}`,
      title: text.donation,
      content: <DonationSlide imageKey={branding.donationQrKey} message={branding.donationText} />,
    },
  ];
}
