import { ChoiceChips } from '@/components/ui/ChoiceChips';
import type { SeriesScope } from '@/hooks/useKuliah';
import { useTranslation } from '@/hooks/useTranslation';

const SCOPES = ['single', 'following'] as const;

interface ScopeChipsProps {
  value: SeriesScope;
  onChange: (scope: SeriesScope) => void;
}

export function ScopeChips(props: ScopeChipsProps) {
  const { t } = useTranslation();
  return (
    <ChoiceChips
      variant="segmented"
      label={t('kuliah.scope.label')}
      choices={SCOPES.map((scope) => ({ value: scope, label: t(`kuliah.scope.${scope}`) }))}
      {...props}
    />
  );
}
