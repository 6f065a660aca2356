import { router } from 'expo-router';

import type { Schemas } from '@core/api/types';

import { Banner } from '@/components/ui/Banner';
import { usePermission } from '@/hooks/useSession';
import { useIsSlideOff } from '@/hooks/useThemes';
import { useTranslation } from '@/hooks/useTranslation';

/** Says that a list's items are not on the TV, because their kind of slide is turned off. */
export function SlideOffBanner({ kind }: { kind: Schemas['SlideKind'] }) {
  const { t } = useTranslation();
  const canEdit = usePermission('editContent');
  if (!useIsSlideOff(kind)) return null;
  const message = t(kind === 'announcements' ? 'content.urgentOnly' : 'content.slideOff');
  const action = { label: t('content.slideSettings'), onPress: () => router.push('/slides') };
  return <Banner icon="eye-off" message={message} action={canEdit ? action : undefined} />;
}
