import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, sizes, space } from '../../tokens';
import { Icon } from '../basics/Icon';
import { ClearButton } from '../controls/IconButton';
import { inputStyles } from './FieldFrame';

const MAX_SEARCH_LENGTH = 100;

interface SearchFieldProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onSubmitEditing?: () => void;
  autoFocus?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ label, style, ...input }: SearchFieldProps) {
  const { t } = useTranslation();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[inputStyles.box, styles.box, focused && inputStyles.focused, style]}>
      <Icon name="search" tone="secondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_SEARCH_LENGTH}
        maxFontSizeMultiplier={2}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[inputStyles.input, styles.input]}
        {...input}
      />
      {input.value !== '' && <ClearButton label={t('clearSearch')} onPress={() => input.onChangeText('')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { minHeight: sizes.touch + 2 * sizes.border, borderRadius: radii.xl },
  input: { paddingVertical: space.sm },
});
