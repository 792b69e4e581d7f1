import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/icon-button';
import { TextField } from '@/components/text-field';

interface Props {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField(props: Props): ReactElement {
  const { t } = useTranslation('properties');
  return (
    <TextField
      {...props}
      isLabelHidden
      icon="search"
      placeholder={props.label}
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        props.value !== '' && (
          <IconButton
            icon="close-circle"
            label={t('clearSearch')}
            color="muted"
            onPress={() => props.onChangeText('')}
          />
        )
      }
    />
  );
}
