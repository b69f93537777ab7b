import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, IconDisc, Row, Text } from '@/shared/ui';

const PROMISES = [
  { key: 'people', icon: 'people', tone: 'info' },
  { key: 'chat', icon: 'chatbubbles', tone: 'warning' },
  { key: 'escrow', icon: 'shield-checkmark', tone: 'success' },
] as const;

/** What a newcomer gets, in three lines. */
export function Promises() {
  const { t } = useTranslation('signIn');
  return (
    <Card>
      {PROMISES.map(({ key, icon, tone }) => (
        <Row key={key} gap="md">
          <IconDisc icon={icon} tone={tone} size="xs" />
          <Text variant="label" style={styles.words}>
            {t(`promises.${key}`)}
          </Text>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
