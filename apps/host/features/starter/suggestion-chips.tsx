import type { ReactElement } from 'react';

import { Chip } from '@/components/chip';

import { ChipGroup } from './chip-group';
import type { Suggestion } from './starter-content';

interface Props {
  label: string;
  suggestions: Suggestion[];
  isWrapped?: boolean;
  onAdd: (text: string) => void;
}

/** Lines that the host adds with one tap. Renders nothing when `suggestions` is empty. */
export function SuggestionChips({
  label,
  suggestions,
  isWrapped,
  onAdd,
}: Props): ReactElement | null {
  if (suggestions.length === 0) return null;
  return (
    <ChipGroup label={label} isWrapped={isWrapped}>
      {suggestions.map((suggestion) => (
        <Chip
          key={suggestion.id}
          icon="add"
          label={suggestion.label}
          onPress={() => onAdd(suggestion.body)}
        />
      ))}
    </ChipGroup>
  );
}
