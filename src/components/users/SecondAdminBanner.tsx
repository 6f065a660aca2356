import { router } from 'expo-router';

import { Banner } from '@/components/ui/Banner';
import { useTranslation } from '@/hooks/useTranslation';
import { useUsers } from '@/hooks/useUsers';

export function SecondAdminBanner() {
  const { t } = useTranslation();
  const adminCount = useUsers().data?.filter((user) => user.role === 'Admin').length;
  if (adminCount !== 1) return null;
  return (
    <Banner
      tone="primary"
      icon="people"
      message={t('users.secondAdmin')}
      action={{ label: t('common.add'), onPress: () => router.push('/users/new?role=Admin') }}
    />
  );
}
