import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '@/theme/makeStyles';
import { AppText } from './AppText';
import { FieldError } from './FieldError';

interface FieldProps {
  label?: string;
  hint?: string;
  error?: string;
  /** The id given to the hint or the error, for the control to point at. */
  noteId?: string;
  children: ReactNode;
}

/** The frame of every form control: its label above, and its error or hint below. */
export function Field({ label, hint, error, noteId, children }: FieldProps): ReactElement {
  const styles = useFieldStyles();
  return (
    <View style={styles.field}>
      {label ? <AppText variant="label">{label}</AppText> : null}
      {children}
      {error ? <FieldError text={error} id={noteId} /> : null}
      {hint && !error ? (
        <AppText variant="caption" tone="quiet" id={noteId}>
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

export const useFieldStyles = makeStyles(({ colors, radius, size, space }) => ({
  field: { gap: 6 },
  box: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
  disabled: { backgroundColor: colors.inset, borderColor: colors.divider },
  picker: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.sm },
  pickerValue: { flex: 1 },
}));
