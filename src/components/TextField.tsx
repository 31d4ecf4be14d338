import { useState, type ReactElement, type Ref } from 'react';
import { Controller, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextInput, View, type TextInputProps } from 'react-native';
import { makeStyles } from '../theme/makeStyles';
import { useAppTheme } from '../theme/theme';
import { FONT_FAMILIES, RADIUS, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface TextFieldProps extends TextInputProps {
  label: string;
  hint?: string;
  errorMessage?: string;
  ref?: Ref<TextInput>;
}

/** A labelled input with its hint or error below. `secureTextEntry` adds a button that reveals the text. */
export function TextField({
  label,
  hint,
  errorMessage,
  secureTextEntry,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, dark: isDark } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <View style={styles.field}>
      <AppText variant="label" aria-hidden>
        {label}
      </AppText>
      <View
        style={[
          styles.box,
          isFocused && styles.focusedBox,
          errorMessage !== undefined && styles.invalidBox,
        ]}
      >
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={2}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholderTextColor={colors.onSurfaceVariant}
          secureTextEntry={secureTextEntry && !isRevealed}
          onFocus={() => setIsFocused(true)}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multilineInput, style]}
          {...inputProps}
        />
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isRevealed ? 'Hide text' : 'Show text'}
            color="onSurfaceVariant"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      {errorMessage !== undefined ? (
        <AppText role="alert" variant="meta" color="error">
          {errorMessage}
        </AppText>
      ) : (
        hint !== undefined && <AppText variant="meta">{hint}</AppText>
      )}
    </View>
  );
}

interface FormTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A `TextField` bound to a string field of a react-hook-form form. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormTextFieldProps<Values, Output>): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          errorMessage={fieldState.error?.message}
          {...fieldProps}
        />
      )}
    />
  );
}

const useStyles = makeStyles(colors => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.medium,
    borderWidth: 2,
    borderColor: colors.surfaceVariant,
    backgroundColor: colors.surfaceVariant,
  },
  focusedBox: { borderColor: colors.primary },
  invalidBox: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 16,
    color: colors.onSurface,
  },
  multilineInput: { minHeight: 96, textAlignVertical: 'top' },
}));
