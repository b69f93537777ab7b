import { StyleSheet, View } from 'react-native';
import { radii, sizes, tints, type Tint } from '../../tokens';
import { useCramped } from '../layout/useCramped';
import { Icon, type IconName } from './Icon';

interface IconDiscProps {
  icon: IconName;
  tone?: Tint;
  size?: keyof typeof sizes.avatar;
}

export function IconDisc({ icon, tone = 'info', size = 'sm' }: IconDiscProps) {
  const side = sizes.avatar[size];
  if (useCramped() && side < sizes.avatar.lg) return null;
  return (
    <View style={[styles.disc, { width: side, height: side, backgroundColor: tints[tone].fill }]}>
      <Icon name={icon} size={side / 2} color={tints[tone].text} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
