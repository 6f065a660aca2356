import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTranslation } from '@/hooks/useTranslation';

interface PeriodStepperProps {
  unit: 'week' | 'month';
  title: string;
  subtitle?: string;
  /** The distance from the current week or month. */
  offset: number;
  onChange: (offset: number) => void;
}

export function PeriodStepper({ unit, title, subtitle, offset, onChange }: PeriodStepperProps) {
  const { t } = useTranslation();
  return (
    <Column>
      <Row>
        <Button
          isIconOnly
          variant="secondary"
          icon="chevron-back"
          label={t(`schedule.period.${unit}.previous`)}
          onPress={() => onChange(offset - 1)}
        />
        <Column grows aria-live="polite">
          <Text role="heading" variant="headline" isCentered>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="subhead" color="textSecondary" isCentered>
              {subtitle}
            </Text>
          ) : null}
        </Column>
        <Button
          isIconOnly
          variant="secondary"
          icon="chevron-forward"
          label={t(`schedule.period.${unit}.next`)}
          onPress={() => onChange(offset + 1)}
        />
      </Row>
      {offset !== 0 && (
        <Touchable onPress={() => onChange(0)}>
          <Text variant="label" color="primary" isCentered>
            {t(`schedule.period.${unit}.reset`)}
          </Text>
        </Touchable>
      )}
    </Column>
  );
}
