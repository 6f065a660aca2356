import { useController } from 'react-hook-form';
import { z } from 'zod';

import type { Schemas } from '@core/api/types';

import { FormScreen } from '@/components/form/FormScreen';
import { RecordLoader } from '@/components/records/RecordLoader';
import { Hint, Section } from '@/components/ui/Section';
import { usePermission } from '@/hooks/useSession';
import { type SlideSetting, useDisplaySettings, useSaveSlideSettings } from '@/hooks/useThemes';
import { useTranslation } from '@/hooks/useTranslation';
import { useZodForm } from '@/hooks/useZodForm';
import { showToast } from '@/stores/toasts';

import { SlideSettingRow } from './SlideSettingRow';

const schema = z.object({ slides: z.array(z.custom<SlideSetting>()) });

function SlideSettingsForm({ settings }: { settings: Schemas['DisplaySettingsResponse'] }) {
  const { t } = useTranslation();
  const canEdit = usePermission('editContent');
  const saveSlides = useSaveSlideSettings(settings.version);
  const form = useZodForm(schema, { slides: settings.slides });
  const { value: slides, onChange } = useController({
    control: form.control,
    name: 'slides',
  }).field;

  function replaceSlide(changedSlide: SlideSetting): void {
    onChange(slides.map((slide) => (slide.kind === changedSlide.kind ? changedSlide : slide)));
  }

  /** Returns the action that swaps two rows, or undefined if otherIndex is outside the list. */
  function createSwap(index: number, otherIndex: number): (() => void) | undefined {
    const [slide, otherSlide] = [slides[index], slides[otherIndex]];
    if (!slide || !otherSlide) return undefined;
    const swapped = [...slides];
    [swapped[index], swapped[otherIndex]] = [otherSlide, slide];
    return () => onChange(swapped);
  }

  async function saveValues(values: z.output<typeof schema>): Promise<void> {
    await saveSlides(values.slides);
    showToast({ message: t('themes.slides.saved') });
  }

  return (
    <FormScreen
      title={t('themes.slides.title')}
      form={form}
      permission="editContent"
      onSubmit={saveValues}
    >
      <Hint>{t('themes.slides.intro')}</Hint>
      <Section hint={t('themes.slides.hint')}>
        {slides.map((slide, index) => (
          <SlideSettingRow
            key={slide.kind}
            slide={slide}
            isReadOnly={!canEdit}
            onChange={replaceSlide}
            onMoveUp={createSwap(index, index - 1)}
            onMoveDown={createSwap(index, index + 1)}
          />
        ))}
      </Section>
    </FormScreen>
  );
}

export function SlideSettingsScreen() {
  const { t } = useTranslation();
  return (
    <RecordLoader title={t('themes.slides.title')} query={useDisplaySettings()}>
      {(settings) => <SlideSettingsForm settings={settings} />}
    </RecordLoader>
  );
}
