import { useState } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { Hint, Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { useTranslation } from '@/hooks/useTranslation';
import { type District, type DistrictMatch, searchDistricts } from '@/lib/district-search';

const MAX_RESULT_COUNT = 30;

interface DistrictPickerProps {
  districts: District[];
  onSelect: (district: District) => void;
}

/** Finds a district by typing, or by choosing its state first. */
export function DistrictPicker({ districts, onSelect }: DistrictPickerProps) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [selectedState, setSelectedState] = useState<string>();

  const renderMatch = ({ district, towns }: DistrictMatch) => (
    <ListRow
      key={`${district.zone}:${district.name}`}
      title={district.name}
      subtitle={towns.join(', ') || (search ? district.state : undefined)}
      value={district.zone}
      onPress={() => {
        setSelectedState(undefined);
        onSelect(district);
      }}
    />
  );

  function renderResults() {
    const matches = searchDistricts(districts, search).slice(0, MAX_RESULT_COUNT);
    if (matches.length === 0) return <Hint>{t('prayer.location.noMatch')}</Hint>;
    return <Section>{matches.map(renderMatch)}</Section>;
  }

  function renderStates() {
    return (
      <Section title={t('prayer.location.chooseState')}>
        {[...new Set(districts.map(({ state }) => state))].map((state) => (
          <ListRow key={state} title={state} onPress={() => setSelectedState(state)} />
        ))}
      </Section>
    );
  }

  function renderDistrictSheet(state: string) {
    return (
      <Sheet title={state} onClose={() => setSelectedState(undefined)}>
        <Section>
          {districts
            .filter((district) => district.state === state)
            .sort((first, second) => (first.name < second.name ? -1 : 1))
            .map((district) => renderMatch({ district, towns: district.towns }))}
        </Section>
      </Sheet>
    );
  }

  return (
    <>
      <TextField
        label={t('prayer.location.search')}
        placeholder={t('prayer.location.searchExample')}
        autoCorrect={false}
        returnKeyType="search"
        clearButtonMode="while-editing"
        value={search}
        onChangeText={setSearch}
      />
      {search.trim() ? renderResults() : renderStates()}
      {selectedState && renderDistrictSheet(selectedState)}
    </>
  );
}
