import { searchKey } from '@domain/text';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from './AppText';
import { Dialog } from './Dialog';
import { PickerField, type PickerFrameProps } from './PickerField';
import { RadioGroup, type Option } from './RadioGroup';
import { SearchBox } from './SearchBox';

const SEARCH_FROM_OPTIONS = 9;

interface SelectProps<Value> extends PickerFrameProps {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function Select<Value extends string | number>({
  options,
  value,
  onChange,
  ...frame
}: SelectProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const [search, setSearch] = useState('');
  const wanted = searchKey(search);
  const matches = wanted ? options.filter((option) => searchKey(option.label).includes(wanted)) : options;

  function close(): void {
    setOpen(false);
    setSearch('');
  }

  function choose(chosen: Value): void {
    close();
    onChange(chosen);
  }

  return (
    <>
      <PickerField
        {...frame}
        placeholder={frame.placeholder ?? t('common.choose')}
        text={options.find((option) => option.value === value)?.label}
        icon="chevron-down"
        onPress={() => setOpen(true)}
      />
      <Dialog
        visible={open}
        title={frame.label}
        onClose={close}
        actions={[{ label: t('common.cancel'), variant: 'outline', onPress: close }]}
      >
        {options.length >= SEARCH_FROM_OPTIONS && (
          <SearchBox label={t('common.search')} value={search} onChangeText={setSearch} />
        )}
        <RadioGroup label={frame.label} options={matches} value={value} onChange={choose} />
        {wanted !== '' && matches.length === 0 && (
          <AppText tone="quiet" center>
            {t('common.noMatch')}
          </AppText>
        )}
      </Dialog>
    </>
  );
}
