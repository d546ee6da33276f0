import { useId, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CodeField } from 'react-native-confirmation-code-field';
import { CODE_DIGITS, CODE_LIFE_MINUTES, digitsOf } from '@domain/accounts/signIn';
import { AppText } from '@/components/AppText';
import { Field, useFieldStyles } from '@/components/Field';
import { makeStyles } from '@/theme/makeStyles';

interface CodeInputProps {
  value: string;
  error?: string;
  onChange(digits: string): void;
  onSubmit(): void;
}

export function CodeInput({ value, error, onChange, onSubmit }: CodeInputProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const frame = useFieldStyles();
  const noteId = useId();
  const hint = t('auth.codeHint', { minutes: CODE_LIFE_MINUTES });
  return (
    <Field label={t('auth.code')} hint={hint} error={error} noteId={noteId}>
      <CodeField
        value={value}
        onChangeText={(typed) => onChange(digitsOf(typed).slice(0, CODE_DIGITS))}
        onSubmitEditing={onSubmit}
        cellCount={CODE_DIGITS}
        // A pasted code may come with spaces or words around it.
        maxLength={undefined}
        // Android offers Paste only where there is a caret.
        caretHidden={value !== ''}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        aria-label={t('auth.code')}
        aria-invalid={!!error}
        aria-describedby={noteId}
        accessibilityHint={error ?? hint}
        rootStyle={styles.cells}
        textInputStyle={styles.input}
        renderCell={({ index, symbol, isFocused }) => (
          <View
            key={index}
            aria-hidden
            style={[frame.box, styles.cell, !!error && frame.invalid, isFocused && frame.focused]}
          >
            <AppText variant="display" maxFontSizeMultiplier={1.5}>
              {symbol}
            </AppText>
          </View>
        )}
      />
    </Field>
  );
}

const useStyles = makeStyles(({ space }) => ({
  cells: { gap: space.sm },
  cell: { flex: 1, minHeight: 60, justifyContent: 'center' },
  // Safari zooms in on a field with smaller text.
  input: { fontSize: 16, color: 'transparent' },
}));
