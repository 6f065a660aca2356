import { SESSION_STATUS_LABELS } from '@core/schedule/labels';
import type { KuliahSession } from '@core/schedule/types';

import { Badge } from '@/components/ui/Badge';
import { useTranslation } from '@/hooks/useTranslation';

/** Says why a session does not take place. */
export function SessionStatusBadge({ session }: { session: KuliahSession }) {
  const { t, language } = useTranslation();
  const labels = SESSION_STATUS_LABELS[language];
  if (session.isSuspended) return <Badge icon="pause" label={t('kuliah.suspended')} />;
  if (session.status === 'postponed') {
    return <Badge tone="accent" icon="time" label={labels.postponed} />;
  }
  return <Badge tone="danger" icon="close-circle" label={labels.cancelled} />;
}
