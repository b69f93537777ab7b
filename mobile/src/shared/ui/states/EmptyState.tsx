import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, space, type Tint } from '../../tokens';
import type { IconName } from '../basics/Icon';
import { IconDisc } from '../basics/IconDisc';
import { Text } from '../basics/Text';
import { Button } from '../controls/Button';
import { errorMessage } from '../errorMessage';
import { useAlert } from '../useAlert';
import type { Action } from './Notice';

export interface EmptyStateProps {
  icon: IconName;
  tone?: Tint;
  title: string;
  /** What to do next. */
  hint?: string;
  action?: Action;
}

export function EmptyState({ icon, tone = 'info', title, hint, action }: EmptyStateProps) {
  return (
    <View role={tone === 'danger' ? 'alert' : undefined} style={styles.state}>
      <IconDisc icon={icon} tone={tone} size="lg" />
      <Text variant="subheading" align="center" style={styles.spaced}>
        {title}
      </Text>
      {hint ? (
        <Text tone="secondary" align="center">
          {hint}
        </Text>
      ) : null}
      {action && <Button {...action} size="small" style={[styles.spaced, styles.action]} />}
    </View>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry?: () => void }) {
  const { t } = useTranslation();
  const message = errorMessage(error);
  useAlert(message);
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={t('loadFailed')}
      hint={message}
      action={onRetry && { label: t('retry'), onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  state: {
    width: '100%',
    maxWidth: sizes.dialog,
    alignSelf: 'center',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingVertical: space.xxl,
  },
  spaced: { marginTop: space.sm },
  action: { borderRadius: radii.pill, paddingHorizontal: space.xl },
});
