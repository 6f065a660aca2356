import { memo } from 'react';

import { getThumbnailUrl } from '../api/media';
import { FittedBox } from '../components/FittedBox';
import { Star } from '../components/Star';
import { useBranding, useTv } from '../hooks/display-queries';
import { useSite } from '../site';
import styles from './Header.module.css';
import { MainBoxIcon } from './MainBoxIcon';

export const SiteName = memo(function SiteName() {
  const { name } = useSite().box;
  const logoKey = useBranding()?.logoKey;
  const isFollower = useTv()?.isMain === false;
  return (
    <div className={styles.identity}>
      {logoKey ? (
        <img src={getThumbnailUrl(logoKey)} alt="" />
      ) : (
        <Star isOutline className={styles.emblem}>
          <path d="M-15,19V-2C-15,-12 -5,-14 0,-23C5,-14 15,-12 15,-2V19Z" fill="currentColor" />
        </Star>
      )}
      <FittedBox className={styles.name} contentKey={`${name} ${isFollower}`}>
        <p>
          <bdi>{name}</bdi>
        </p>
      </FittedBox>
      {isFollower && <MainBoxIcon />}
    </div>
  );
});
