import { type ReactNode, useState } from 'react';

import { fieldLimits } from '@core/api/generated/limits';

import { ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { Hint, Section } from '@/components/ui/Section';
import { TextField } from '@/components/ui/TextField';
import { type City, useCities } from '@/hooks/useCities';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useTranslation } from '@/hooks/useTranslation';

const { minLength, maxLength } = fieldLimits.CityQuery.search;

interface CitySearchProps {
  onSelect: (city: City) => void;
  /** Shown until the user types. */
  suggestions?: ReactNode;
}

function CityResults({ search, onSelect }: { search: string } & CitySearchProps) {
  const { t } = useTranslation();
  return (
    <QueryView query={useCities(search)}>
      {({ items }) =>
        items.length === 0 ? (
          <Hint>{t('content.cities.noResults', { search })}</Hint>
        ) : (
          <Section>
            {items.map((city) => (
              <ListRow
                key={city.id}
                icon="location"
                title={city.name}
                subtitle={[city.region, city.countryName].filter(Boolean).join(', ')}
                onPress={() => onSelect(city)}
              />
            ))}
          </Section>
        )
      }
    </QueryView>
  );
}

export function CitySearch({ onSelect, suggestions }: CitySearchProps) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const search = useDebouncedValue(text.trim());
  return (
    <>
      <TextField
        label={t('content.cities.search')}
        placeholder={t('content.cities.example')}
        value={text}
        onChangeText={setText}
        maxLength={maxLength}
        autoCorrect={false}
        returnKeyType="search"
      />
      {search.length >= minLength ? (
        <CityResults search={search} onSelect={onSelect} />
      ) : (
        suggestions
      )}
    </>
  );
}
