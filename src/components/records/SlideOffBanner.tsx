import { router } from 'expo-router';

import type { Schemas } from '@core/api/types';

import { Banner } from '@/components/ui/Banner';
import { usePermission } from '@/hooks/useSession';
import { useDisplaySettings } from '@/hooks/useThemes';
import { useTranslation } from '@/hooks/useTranslation';

/** Says that a list's items are not on the TV, because their kind of slide is turned off. */
export function SlideOffBanner({ kind }: { kind: Schemas['SlideKind'] }) {
  const { t } = useTranslation();
  const canEdit = usePermission('editContent');
  const slide = useDisplaySettings().data?.slides.find((item) => item.kind === kind);
  if (!slide || slide.enabled) return null;
  const action = { label: t('content.slideSettings'), onPress: () => router.push('/slides') };
  return (
    <Banner icon="eye-off" message={t('content.slideOff')} action={canEdit ? action : undefined} />
  );
}
