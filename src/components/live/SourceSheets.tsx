import { router } from 'expo-router';

import type { Schemas } from '@core/api/types';

import { Button } from '@/components/ui/Button';
import type { Choice } from '@/components/ui/ChoiceChips';
import { ChoiceList } from '@/components/ui/ChoiceList';
import { Sheet } from '@/components/ui/Sheet';
import type { Studio } from '@/hooks/useStudio';
import { useTranslation } from '@/hooks/useTranslation';
import { useLiveSetup } from '@/stores/live-setup';

export const SOURCE_ICONS = { camera: 'videocam', audio: 'radio' } as const;

interface SheetProps {
  studio: Studio;
  onClose: () => void;
}

interface SourceSheetProps extends SheetProps {
  kind: Schemas['SourceKind'];
  /** Listed before the saved sources, whose value is their id. */
  builtInChoices: Choice<string>[];
  value: string;
  onChange: (value: string) => void;
}

function SourceSheet({ studio, kind, builtInChoices, value, onChange, onClose }: SourceSheetProps) {
  const { t } = useTranslation();
  const savedChoices = studio.sources
    .filter((source) => source.kind === kind)
    .map(({ id, name, origin }) => ({
      value: id,
      label: name,
      description: origin,
      icon: SOURCE_ICONS[kind],
    }));
  return (
    <Sheet title={t(`live.sources.choose.${kind}`)} onClose={onClose}>
      <ChoiceList
        choices={[...builtInChoices, ...savedChoices]}
        value={value}
        onChange={(choice) => {
          onClose();
          onChange(choice);
        }}
      />
      <Button
        variant="secondary"
        icon="add"
        label={t(`live.sources.add.${kind}`)}
        onPress={() => {
          onClose();
          router.push({ pathname: '/live-sources/new', params: { kind } });
        }}
      />
    </Sheet>
  );
}

export function CameraSheet(props: SheetProps) {
  const { t } = useTranslation();
  return (
    <SourceSheet
      {...props}
      kind="camera"
      builtInChoices={[
        { value: 'phone', label: t('live.sources.phoneCamera'), icon: 'phone-portrait' },
      ]}
      value={props.studio.setup.cameraId ?? 'phone'}
      onChange={(value) => useLiveSetup.setState({ cameraId: value === 'phone' ? null : value })}
    />
  );
}

function selectExtraAudio(value: string): void {
  useLiveSetup.setState(
    value === 'none' || value === 'phone'
      ? { extraAudio: value, audioSourceId: null }
      : { extraAudio: 'stream', audioSourceId: value },
  );
}

export function ExtraAudioSheet(props: SheetProps) {
  const { t } = useTranslation();
  const { cameraId, extraAudio, audioSourceId } = props.studio.setup;
  const none = { value: 'none', label: t('live.sound.extra.none'), icon: 'remove' } as const;
  const phone = { value: 'phone', label: t('live.sound.extra.phone'), icon: 'mic' } as const;
  return (
    <SourceSheet
      {...props}
      kind="audio"
      // With the phone's camera, its microphone is already the main sound.
      builtInChoices={cameraId ? [none, phone] : [none]}
      value={audioSourceId ?? extraAudio}
      onChange={selectExtraAudio}
    />
  );
}
