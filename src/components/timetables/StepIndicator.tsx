import { StyleSheet, View } from 'react-native';

import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { radius } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useTranslation } from '@/hooks/useTranslation';

const STEPS = ['pick', 'check', 'save'] as const;

export function StepIndicator({ step }: { step: (typeof STEPS)[number] }) {
  const { t } = useTranslation();
  const colors = useColors();
  const currentIndex = STEPS.indexOf(step);
  const label = t('timetable.stepLabel', {
    number: currentIndex + 1,
    name: t(`timetable.steps.${step}`),
  });
  return (
    <Row accessible aria-label={label} align="flex-start">
      {STEPS.map((name, index) => (
        <Column key={name} grows gap="xs">
          <View
            style={[
              styles.bar,
              { backgroundColor: index <= currentIndex ? colors.primary : colors.divider },
            ]}
          />
          <Text variant="caption" color={index === currentIndex ? 'primary' : 'textSecondary'}>
            {`${index + 1}. ${t(`timetable.steps.${name}`)}`}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ bar: { height: 4, borderRadius: radius.full } });
