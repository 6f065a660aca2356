import type { PropsWithChildren } from 'react';
import { ActivityIndicator } from 'react-native';

import { ProgressBar } from '@/components/media/ProgressBar';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/hooks/useColors';

import { ScanIllustration } from './ScanIllustration';

interface ProgressCardProps extends PropsWithChildren {
  title: string;
  message: string;
  fraction: number;
}

export function ProgressCard({ title, message, fraction, children }: ProgressCardProps) {
  return (
    <Card>
      <Column gap="lg">
        <Column align="center">
          <ScanIllustration />
        </Column>
        <Row>
          <ActivityIndicator aria-hidden color={useColors().primary} />
          <Column grows aria-live="polite">
            <Text variant="headline">{title}</Text>
          </Column>
        </Row>
        <ProgressBar fraction={fraction} label={title} />
        <Text variant="subhead" color="textSecondary">
          {message}
        </Text>
        {children}
      </Column>
    </Card>
  );
}
