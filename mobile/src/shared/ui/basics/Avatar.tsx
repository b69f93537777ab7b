import { cleanLine, firstCharacters } from '@marketplace/contract';
import { StyleSheet, View } from 'react-native';
import { colors, memberColors, radii, sizes } from '../../tokens';
import { useCramped } from '../layout/useCramped';
import { Icon } from './Icon';
import { Picture } from './Picture';
import { Text } from './Text';

const INITIALS_SHARE = 0.38;
// Arabic letters join, so two initials would read as a word.
const JOINING_SCRIPT = /^[\u0600-\u06ff]/;

function initialsOf(name: string): string {
  const words = cleanLine(name).split(' ');
  const shown = words.length > 1 && !JOINING_SCRIPT.test(name) ? [words[0], words.at(-1)] : [words[0]];
  return shown.map((word = '') => firstCharacters(word.toUpperCase(), 1)).join('');
}

/** The same pair of colours for the same member, on every screen and device. */
export function colorsOfMember(id: string) {
  const sum = [...id].reduce((total, character) => total + character.charCodeAt(0), 0);
  return memberColors[sum % memberColors.length] ?? memberColors[0];
}

interface AvatarProps {
  member: { id: string; displayName: string; photoUrl: string | null };
  size?: keyof typeof sizes.avatar;
}

/** Decoration beside a name. The initials show until the photo loads, and if it never does. */
export function Avatar({ member, size = 'sm' }: AvatarProps) {
  const side = sizes.avatar[size];
  if (useCramped() && side < sizes.avatar.lg) return null;
  const initials = initialsOf(member.displayName);
  const backgroundColor = initials ? colorsOfMember(member.id)[0] : colors.outline;
  return (
    <View aria-hidden style={[styles.disc, { width: side, height: side, backgroundColor }]}>
      {initials ? (
        <Text
          variant="strong"
          tone="onFill"
          allowFontScaling={false}
          numberOfLines={1}
          style={{ fontSize: side * INITIALS_SHARE, lineHeight: side / 2 }}
        >
          {initials}
        </Text>
      ) : (
        <Icon name="person" tone="onFill" size={side / 2} />
      )}
      {member.photoUrl && <Picture uri={member.photoUrl} style={[StyleSheet.absoluteFill, styles.photo]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill, overflow: 'hidden' },
  photo: { backgroundColor: colors.transparent },
});
