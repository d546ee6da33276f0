import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface SearchBoxProps {
  /** Its placeholder, and its name for screen readers. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchBox({ label, value, onChangeText }: SearchBoxProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={label}
      hideLabel
      placeholder={label}
      icon="search-outline"
      role="searchbox"
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      value={value}
      onChangeText={onChangeText}
      trailing={
        value ? (
          <IconButton
            icon="close-circle"
            tone="quiet"
            label={t('common.clearSearch')}
            onPress={() => onChangeText('')}
          />
        ) : null
      }
    />
  );
}
