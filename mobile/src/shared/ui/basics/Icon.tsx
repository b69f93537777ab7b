import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ComponentProps } from 'react';
import { Text } from 'react-native';
import { sizes } from '../../tokens';
import { TONES, type Tone } from './Text';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: keyof typeof sizes.icon | number;
  tone?: Tone;
  color?: string;
}

/** Always decoration: the text or label beside it carries the meaning. */
export const Icon = memo(function Icon({ name, size = 'md', tone = 'default', color }: IconProps) {
  const points = typeof size === 'number' ? size : sizes.icon[size];
  // The library's own component would fetch its whole font into a browser.
  const style = { fontFamily: Ionicons.getFontFamily(), fontSize: points, color: color ?? TONES[tone] };
  return (
    <Text aria-hidden selectable={false} allowFontScaling={false} style={style}>
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
});
