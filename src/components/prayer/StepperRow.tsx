import { selectionAsync } from 'expo-haptics';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ControlRow } from '@/components/ui/ControlRow';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/hooks/useTranslation';

interface StepperRowProps {
  title: string;
  subtitle?: string;
  value: number;
  limits: { minimum: number; maximum: number };
  step?: number;
  /** Defaults to a number of minutes. */
  formatValue?: (value: number) => string;
  onChange: (value: number) => void;
}

export function StepperRow(props: StepperRowProps) {
  const { title, subtitle, value, limits, step = 1, formatValue, onChange } = props;
  const { t } = useTranslation();

  function renderButton(direction: -1 | 1) {
    const nextValue = Math.min(limits.maximum, Math.max(limits.minimum, value + direction * step));
    return (
      <Button
        isIconOnly
        variant="secondary"
        icon={direction < 0 ? 'remove' : 'add'}
        label={t(direction < 0 ? 'prayer.decrease' : 'prayer.increase', { name: title })}
        isDisabled={nextValue === value}
        onPress={() => {
          void selectionAsync();
          onChange(nextValue);
        }}
      />
    );
  }

  return (
    <ControlRow title={title} subtitle={subtitle}>
      <Row gap="xs" style={styles.stepper}>
        {renderButton(-1)}
        <Text variant="label" isCentered aria-live="polite" style={styles.value}>
          {formatValue?.(value) ?? t('prayer.minutes', { count: value })}
        </Text>
        {renderButton(1)}
      </Row>
    </ControlRow>
  );
}

const styles = StyleSheet.create({ stepper: { paddingVertical: 6 }, value: { minWidth: 72 } });
