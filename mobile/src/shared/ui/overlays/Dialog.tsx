import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { radii, sizes, space } from '../../tokens';
import { i18n } from '../../translations';
import type { IconName } from '../basics/Icon';
import { IconDisc } from '../basics/IconDisc';
import { Text } from '../basics/Text';
import { Button } from '../controls/Button';
import { Layer } from './Layer';
import { present } from './present';

interface DialogWords {
  title: string;
  message?: string;
  icon?: IconName;
  destructive?: boolean;
}

interface DialogProps extends DialogWords {
  onClose: () => void;
  /** The buttons, one below the other. */
  children: ReactNode;
}

export function Dialog({ title, message, icon, destructive, onClose, children }: DialogProps) {
  return (
    <Layer label={title} onClose={onClose} placement="center" style={styles.dialog}>
      <ScrollView style={styles.body} contentContainerStyle={styles.content}>
        {/* Takes the first focus, so that a stray Enter confirms nothing. */}
        <View tabIndex={-1} style={styles.words}>
          {icon && <IconDisc icon={icon} tone={destructive ? 'danger' : 'info'} size="md" />}
          <Text variant="subheading" align="center">
            {title}
          </Text>
          {message ? (
            <Text tone="secondary" align="center">
              {message}
            </Text>
          ) : null}
        </View>
        {children}
      </ScrollView>
    </Layer>
  );
}

export interface Question extends DialogWords {
  /** Names the action, such as "Delete listing". */
  confirmLabel: string;
  /** `null` leaves only the confirming button. */
  cancelLabel?: string | null;
}

/** Resolves to whether the member agreed. React Native's `Alert` does nothing in a browser. */
export function confirm({
  confirmLabel,
  cancelLabel = i18n.t('cancel'),
  ...words
}: Question): Promise<boolean> {
  return present((finish) => (
    <Dialog {...words} onClose={() => finish(false)}>
      <Button
        label={confirmLabel}
        variant={words.destructive ? 'danger' : 'primary'}
        onPress={() => finish(true)}
      />
      {cancelLabel && <Button label={cancelLabel} variant="secondary" onPress={() => finish(false)} />}
    </Dialog>
  ));
}

const styles = StyleSheet.create({
  dialog: { maxWidth: sizes.dialog, borderRadius: radii.sheet },
  body: { flexGrow: 0 },
  content: { gap: space.sm, padding: space.xl },
  words: {
    alignItems: 'center',
    gap: space.sm,
    marginBottom: space.md,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
