import { StyleSheet } from 'react-native';

import { formatDate } from '@core/time/format';

import { DateBadge } from '@/components/schedule/DateBadge';
import { Badge } from '@/components/ui/Badge';
import { Icon, IconBox, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { type Tone, tones } from '@/constants/colors';
import { spacing } from '@/constants/theme';
import { useActivityLabels } from '@/hooks/useActivityLabels';
import { useColors } from '@/hooks/useColors';
import { useIsSingleColumn } from '@/hooks/useFontScale';
import { useTranslation } from '@/hooks/useTranslation';
import { joinDetails } from '@/lib/activities';
import {
  findRowPicture,
  needsAttention,
  type TimetableImport,
  type TimetableRow,
} from '@/lib/timetable';

import { openRowForm } from './routes';
import { RowActions } from './RowActions';
import { isStrip, RowCrop } from './RowCrop';
import { RowProblems } from './RowProblems';

const THUMBNAIL_WIDTH = 84;
const CELL_WIDTH = 200;

const APPEARANCES = {
  valid: { icon: 'checkmark-circle', tone: 'success', dateTone: 'primary' },
  uncertain: { icon: 'help-circle', tone: 'accent', dateTone: 'solid' },
  invalid: { icon: 'alert-circle', tone: 'danger', dateTone: 'urgent' },
  duplicate: { icon: 'checkmark-done', tone: 'neutral', dateTone: 'neutral' },
  excluded: { icon: 'remove-circle', tone: 'neutral', dateTone: 'neutral' },
} as const satisfies Record<string, { icon: IconName; tone: Tone; dateTone: Tone }>;

function getMatchLabel({ speaker, kitab }: TimetableRow) {
  if (speaker?.id === null) return kitab?.id === null ? 'newBoth' : 'newSpeaker';
  if (kitab?.id === null) return 'newKitab';
  return speaker || kitab ? 'known' : null;
}

function RowBadges({ row }: { row: TimetableRow }) {
  const { t } = useTranslation();
  if (row.status === 'duplicate' || row.status === 'excluded') {
    return (
      <Row>
        <Badge label={t(`timetable.row.status.${row.status}`)} />
      </Row>
    );
  }
  const { speaker, kitab } = row;
  const respelledTexts = [
    speaker &&
      speaker.name !== row.speakerName &&
      !row.warnings.includes('similar_speaker') &&
      row.speakerName,
    kitab && kitab.name !== row.kitabTitle && row.kitabTitle,
  ];
  const matchLabel = getMatchLabel(row);
  const printedText = joinDetails(...respelledTexts);
  return (
    <>
      {printedText !== '' && (
        <Text variant="caption" color="textSecondary">
          {t('timetable.row.printed', { text: printedText })}
        </Text>
      )}
      <Row>
        {matchLabel && (
          <Badge
            tone={matchLabel === 'known' ? 'neutral' : 'primary'}
            label={t(`timetable.row.match.${matchLabel}`)}
          />
        )}
      </Row>
    </>
  );
}

export function ReviewRow({ timetable, row }: { timetable: TimetableImport; row: TimetableRow }) {
  const { t, language } = useTranslation();
  const colors = useColors();
  const { formatStart } = useActivityLabels();
  const isFlagged = needsAttention(row);
  const state = row.status === 'valid' && isFlagged ? 'uncertain' : row.status;
  const { icon, tone, dateTone } = APPEARANCES[state];
  const picture = findRowPicture(timetable, row);
  const thumbnail = picture && !isStrip(picture) && !isFlagged && (
    <RowCrop picture={picture} style={styles.thumbnail} />
  );
  const isSingleColumn = useIsSingleColumn();
  const [title = t('timetable.row.untitled'), ...subjects] = [
    row.speaker?.name,
    row.topic,
    row.kitab?.name,
  ].filter(Boolean);
  const details = joinDetails(formatStart(row.afterPrayer, row.startTime), ...subjects);
  const dateText = row.date && formatDate(row.date, 'weekdayDayMonth', language);
  const hasNotes = isFlagged || row.clashes.length > 0 || row.status === 'excluded';

  return (
    <Column style={isFlagged && { backgroundColor: colors[tones[tone].background] }}>
      <Touchable
        aria-label={joinDetails(dateText, title, details, t(`timetable.row.status.${state}`))}
        onPress={() => openRowForm(timetable.id, row.id)}
        style={styles.main}
      >
        <Row gap="md" align="flex-start">
          {row.date ? (
            <DateBadge date={row.date} tone={dateTone} />
          ) : (
            <IconBox name="calendar" tone={dateTone} />
          )}
          <Column grows gap="xs">
            <Text variant="headline" color={tone === 'neutral' ? 'textSecondary' : 'text'}>
              {title}
            </Text>
            {details !== '' && (
              <Text variant="subhead" color="textSecondary">
                {details}
              </Text>
            )}
            <RowBadges row={row} />
            {isSingleColumn && thumbnail}
          </Column>
          <Column gap="xs" align="flex-end">
            <Icon name={icon} color={tones[tone].foreground} size={22} />
            {!isSingleColumn && thumbnail}
          </Column>
        </Row>
        {picture && !thumbnail && (
          <RowCrop picture={picture} style={isStrip(picture) ? styles.strip : styles.cell} />
        )}
      </Touchable>
      {hasNotes && (
        <Column gap="sm" style={styles.notes}>
          <RowProblems row={row} />
          <RowActions key={row.id} importId={timetable.id} row={row} />
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  main: { padding: spacing.md, gap: spacing.sm },
  notes: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  thumbnail: { width: THUMBNAIL_WIDTH },
  cell: { width: CELL_WIDTH, alignSelf: 'center' },
  strip: { width: '100%' },
});
