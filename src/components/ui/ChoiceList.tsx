import { View } from 'react-native';

import type { Choice } from './ChoiceChips';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Section } from './Section';
import { Touchable } from './Touchable';

export interface ChoiceListProps<Value> {
  choices: readonly Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** Radio rows, for choices that need a description or are too many for chips. */
export function ChoiceList<Value>({ choices, value, onChange }: ChoiceListProps<Value>) {
  return (
    <View role="radiogroup">
      <Section>
        {choices.map((choice) => {
          const isSelected = choice.value === value;
          return (
            <Touchable
              key={String(choice.value)}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(choice.value)}
            >
              <ListRow
                title={choice.label}
                subtitle={choice.description}
                icon={choice.icon}
                trailing={
                  <Icon
                    size={24}
                    name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                    color={isSelected ? 'primary' : 'border'}
                  />
                }
              />
            </Touchable>
          );
        })}
      </Section>
    </View>
  );
}
