import { type PropsWithChildren, useState } from 'react';

import { Banner } from '@/components/ui/Banner';
import type { Choice } from '@/components/ui/ChoiceChips';
import { ChoiceList } from '@/components/ui/ChoiceList';
import { OnlineButton } from '@/components/ui/OnlineButton';
import { type QueryState, QueryView } from '@/components/ui/QueryView';
import { Hint } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { useApiMutation } from '@/hooks/useApi';
import { useTranslation } from '@/hooks/useTranslation';
import { describeError } from '@/lib/i18n';

// The sheet's list is not virtualized, so the rest is reached by searching.
const MAX_CHOICE_COUNT = 40;

export interface PickerProps extends PropsWithChildren {
  value: string | null;
  onChange: (id: string | null) => void;
  onClose: () => void;
}

interface SearchPickerSheetProps<Item> extends PickerProps {
  title: string;
  /** The label of the choice whose value is null. */
  noneLabel: string;
  query: QueryState<Item[]>;
  toChoice: (item: Item) => Choice<string>;
  maxLength: number;
  /** Saves a record with the typed name. */
  onCreate: (name: string) => Promise<{ id: string }>;
}

/** Picks a record by name, or creates one from the search text. */
export function SearchPickerSheet<Item>(props: SearchPickerSheetProps<Item>) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const name = searchText.trim();

  function selectValue(id: string | null): void {
    props.onChange(id);
    props.onClose();
  }

  const creation = useApiMutation({
    mutationFn: async () => selectValue((await props.onCreate(name)).id),
    entities: [],
    handlesErrors: true,
  });

  function renderChoices(items: Item[]) {
    const searchKey = name.toLowerCase();
    const matches = items
      .map(props.toChoice)
      .filter(({ label }) => label.toLowerCase().includes(searchKey));
    const isNewName =
      name !== '' && !matches.some(({ label }) => label.toLowerCase() === searchKey);
    const choices: Choice<string | null>[] = matches.slice(0, MAX_CHOICE_COUNT);
    if (name === '') choices.push({ value: null, label: props.noneLabel });
    return (
      <>
        {choices.length > 0 && (
          <ChoiceList choices={choices} value={props.value} onChange={selectValue} />
        )}
        {matches.length > MAX_CHOICE_COUNT && <Hint>{t('kuliah.picker.searchForMore')}</Hint>}
        {isNewName && (
          <OnlineButton
            variant="secondary"
            icon="add"
            label={t('kuliah.picker.create', { name })}
            isLoading={creation.isPending}
            onPress={creation.mutate}
          />
        )}
      </>
    );
  }

  return (
    <Sheet title={props.title} onClose={props.onClose}>
      {props.children}
      <TextField
        isLabelHidden
        label={t('kuliah.picker.search')}
        placeholder={t('kuliah.picker.search')}
        value={searchText}
        onChangeText={setSearchText}
        maxLength={props.maxLength}
        autoCapitalize="words"
        autoCorrect={false}
      />
      {creation.isError && <Banner tone="danger" message={describeError(creation.error)} />}
      <QueryView query={props.query}>{renderChoices}</QueryView>
    </Sheet>
  );
}
