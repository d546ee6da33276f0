import type { LocalDate } from '@domain/fields';
import { formatDate } from '@domain/time/format';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/i18n/useLanguage';
import type { ButtonProps } from './Button';
import { Dialog } from './Dialog';
import { MonthCalendar } from './MonthCalendar';
import { PickerField, type PickerFrameProps } from './PickerField';

interface DateFieldProps extends PickerFrameProps {
  value: LocalDate | undefined;
  onChange: (date: LocalDate) => void;
  min?: LocalDate;
  max?: LocalDate;
  /** Offers "Clear", for an optional date. */
  onClear?: () => void;
}

export function DateField({ value, onChange, min, max, onClear, ...frame }: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);

  function choose(date: LocalDate): void {
    close();
    onChange(date);
  }

  function clear(): void {
    close();
    onClear?.();
  }

  const cancel: ButtonProps = { label: t('common.cancel'), variant: 'outline', onPress: close };
  const actions: ButtonProps[] =
    onClear && value ? [{ label: t('common.clear'), variant: 'outline', onPress: clear }, cancel] : [cancel];

  return (
    <>
      <PickerField
        {...frame}
        placeholder={frame.placeholder ?? t('common.chooseDate')}
        text={value ? formatDate(value, 'full', language) : undefined}
        icon="calendar-outline"
        onPress={() => setOpen(true)}
      />
      <Dialog visible={open} title={frame.label} onClose={close} actions={actions}>
        <MonthCalendar value={value} min={min} max={max} onChange={choose} />
      </Dialog>
    </>
  );
}
