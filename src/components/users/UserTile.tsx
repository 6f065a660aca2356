import { Tile } from '@/components/ui/Tile';
import { useTranslation } from '@/hooks/useTranslation';
import { useUsers } from '@/hooks/useUsers';

export function UserTile() {
  const { t } = useTranslation();
  return (
    <Tile
      isFullWidth
      href="/users"
      icon="people"
      label={t('users.title')}
      value={useUsers().data?.length}
    />
  );
}
