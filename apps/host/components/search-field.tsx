import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './icon-button';
import { TextField } from './text-field';

interface Props {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField(props: Props): ReactElement {
  const { t } = useTranslation();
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
            label={t('field.clearSearch')}
            color="muted"
            onPress={() => props.onChangeText('')}
          />
        )
      }
    />
  );
}
