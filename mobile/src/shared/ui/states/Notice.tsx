import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, sizes, space, tints } from '../../tokens';
import { Icon, type IconName } from '../basics/Icon';
import { Text } from '../basics/Text';
import { IconButton } from '../controls/IconButton';
import { Tappable, type TappableProps } from '../controls/Tappable';
import { useCramped } from '../layout/useCramped';
import { useAlert } from '../useAlert';

export const TONE_ICONS = {
  neutral: 'information-circle',
  info: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
} as const;

export type Action = Pick<TappableProps, 'onPress' | 'href'> & { label: string };

interface NoticeProps {
  /** `danger` is an alert, read out when it appears. */
  tone?: keyof typeof TONE_ICONS;
  icon?: IconName;
  title?: string;
  message: string;
  action?: Action;
  onDismiss?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Notice({ tone = 'info', icon, title, message, action, onDismiss, style }: NoticeProps) {
  const { t } = useTranslation();
  const { fill, border, text } = tints[tone];
  const roomy = !useCramped();
  useAlert(tone === 'danger' ? message : undefined);
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor: fill, borderColor: border }, style]}
    >
      {roomy && <Icon name={icon ?? TONE_ICONS[tone]} color={text} />}
      <View style={styles.body}>
        <View style={styles.words}>
          {title ? (
            <Text variant="bodyStrong" color={text}>
              {title}
            </Text>
          ) : null}
          <Text variant="small" color={text}>
            {message}
          </Text>
        </View>
        {action && (
          <Tappable onPress={action.onPress} href={action.href} style={styles.action}>
            <Text variant="label" color={text} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Tappable>
        )}
      </View>
      {onDismiss && (
        <IconButton
          icon="close"
          variant="muted"
          label={t('dismiss')}
          onPress={onDismiss}
          style={styles.dismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radii.md,
    borderWidth: sizes.border,
  },
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 160, gap: space.xxs, paddingVertical: space.md },
  action: { minHeight: sizes.touch, minWidth: sizes.touch, maxWidth: '100%', justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
  dismiss: { marginRight: -space.md },
});
