import { useState } from 'react';
import type { Control } from 'react-hook-form';

import type { Kitab, Speaker } from '@core/schedule/types';

import { useFormField } from '@/components/form/fields';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useTranslation } from '@/hooks/useTranslation';
import type { SessionFormValues } from '@/lib/kuliah-form';

import { KitabPickerSheet, SpeakerPickerSheet } from './ReferencePickers';

interface ReferenceFieldsProps {
  control: Control<SessionFormValues>;
  speaker: Speaker | undefined | null;
  kitab: Kitab | undefined | null;
}

/** The session form's speaker and kitab rows. */
export function ReferenceFields({ control, speaker, kitab }: ReferenceFieldsProps) {
  const { t } = useTranslation();
  const speakerField = useFormField({ control, name: 'speakerId' });
  const kitabField = useFormField({ control, name: 'kitabId' });
  const [openPicker, setOpenPicker] = useState<'speaker' | 'kitab'>();
  const closePicker = () => setOpenPicker(undefined);

  return (
    <>
      <Section>
        <ListRow
          isField
          icon="person"
          title={t('kuliah.fields.speakerId')}
          subtitle={speaker?.name ?? t('kuliah.speakers.none')}
          isDisabled={speakerField.isReadOnly}
          onPress={() => setOpenPicker('speaker')}
        />
        <ListRow
          isField
          icon="library"
          title={t('kuliah.fields.kitabId')}
          subtitle={kitab?.title ?? t('kuliah.kitabs.none')}
          isDisabled={kitabField.isReadOnly}
          onPress={() => setOpenPicker('kitab')}
        />
      </Section>
      {openPicker === 'speaker' && (
        <SpeakerPickerSheet
          value={speaker?.id ?? null}
          onChange={speakerField.onChange}
          onClose={closePicker}
        />
      )}
      {openPicker === 'kitab' && (
        <KitabPickerSheet
          value={kitab?.id ?? null}
          onChange={kitabField.onChange}
          onClose={closePicker}
        />
      )}
    </>
  );
}
