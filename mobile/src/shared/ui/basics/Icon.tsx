import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ComponentProps } from 'react';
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
  return <Ionicons aria-hidden name={name} size={points} color={color ?? TONES[tone]} />;
});
