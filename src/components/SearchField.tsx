import type { ReactElement } from 'react';
import { TextInput, View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles } from '../theme/makeStyles';
import { useAppTheme } from '../theme/theme';
import { FONT_FAMILIES, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/tokens';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

const MAX_QUERY_LENGTH = 150;

interface SearchFieldProps {
  /** Also the accessibility label. */
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
  autoFocus?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ style, ...inputProps }: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, dark: isDark } = useAppTheme();
  return (
    <View style={[styles.field, style]}>
      <Icon name="magnify" size={20} color="onSurfaceVariant" />
      <TextInput
        role="searchbox"
        aria-label={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={2}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        placeholderTextColor={colors.onSurfaceVariant}
        style={styles.input}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close"
          label="Clear search"
          color="onSurfaceVariant"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.medium,
    backgroundColor: colors.surfaceVariant,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 15,
    color: colors.onSurface,
  },
}));
