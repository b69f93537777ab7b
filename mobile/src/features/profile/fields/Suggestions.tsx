import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/shared/tokens';
import { Chip, ChipRow, type IconName } from '@/shared/ui';

interface SuggestionsProps {
  label: string;
  tags: string[];
  icon?: IconName;
  nameOf?: (tag: string) => string;
  onPick: (tag: string) => void;
}

/** One scrolling line under an input, so the form does not jump as the matches change. */
export const Suggestions = memo(function Suggestions({
  label,
  tags,
  icon,
  nameOf,
  onPick,
}: SuggestionsProps) {
  if (tags.length === 0) return null;
  return (
    <View style={styles.bleed}>
      <ChipRow label={label}>
        {tags.map((tag) => (
          <Chip key={tag} label={tag} icon={icon} aria-label={nameOf?.(tag)} onPress={() => onPick(tag)} />
        ))}
      </ChipRow>
    </View>
  );
});

const styles = StyleSheet.create({ bleed: { marginHorizontal: -space.lg } });
