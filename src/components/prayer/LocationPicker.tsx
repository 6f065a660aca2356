import { useState } from 'react';

import type { Schemas } from '@core/api/types';

import { CitySearch } from '@/components/cities/CitySearch';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { QueryView } from '@/components/ui/QueryView';
import { usePrayerSchedule } from '@/hooks/usePrayerSchedule';
import { type LocationSelection, useDistricts, useSaveLocation } from '@/hooks/usePrayerSettings';
import { useTranslation } from '@/hooks/useTranslation';
import type { District } from '@/lib/district-search';
import { requestConfirmation } from '@/stores/confirmation';
import { showToast } from '@/stores/toasts';

import { DistrictPicker } from './DistrictPicker';

const MALAYSIA_COUNTRY_CODE = 'MY';

/** Saves the chosen district or city after a confirmation. */
export function LocationPicker({ onSaved }: { onSaved: () => void }) {
  const { t } = useTranslation();
  const districts = useDistricts();
  const saveLocation = useSaveLocation();
  const isInternational = usePrayerSchedule().data?.isInternational ?? false;
  const [isAbroad, setIsAbroad] = useState(isInternational);

  async function confirmAndSave(selection: LocationSelection, name: string, message: string) {
    const title = t('prayer.location.confirmTitle', { name });
    if (await requestConfirmation({ title, message, confirmLabel: t('prayer.location.confirm') })) {
      saveLocation.mutate(selection, { onSuccess: onSaved });
    }
  }

  function selectDistrict({ zone, name, state }: District): void {
    const message = t('prayer.location.confirmDistrict', { zone, state });
    void confirmAndSave({ zone, district: name }, name, message);
  }

  function selectCity({ id, name, countryCode, countryName, timeZone }: Schemas['City']): void {
    if (countryCode === MALAYSIA_COUNTRY_CODE) {
      setIsAbroad(false);
      showToast({ message: t('prayer.location.useDistrict', { name }) });
      return;
    }
    const message = t('prayer.location.confirmCity', { country: countryName, timeZone });
    void confirmAndSave({ cityId: id }, name, message);
  }

  return (
    <>
      <ChoiceChips
        variant="segmented"
        label={t('prayer.location.title')}
        choices={[
          { value: false, label: t('prayer.location.malaysia') },
          { value: true, label: t('prayer.location.abroad') },
        ]}
        value={isAbroad}
        onChange={setIsAbroad}
      />
      {isAbroad ? (
        <CitySearch onSelect={selectCity} />
      ) : (
        <QueryView query={districts}>
          {({ items }) => <DistrictPicker districts={items} onSelect={selectDistrict} />}
        </QueryView>
      )}
    </>
  );
}
