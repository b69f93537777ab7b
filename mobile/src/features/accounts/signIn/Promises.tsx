import { useTranslation } from 'react-i18next';
import { Card, flex, IconDisc, Row, Text } from '@/shared/ui';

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
          <Text variant="label" style={flex.fill}>
            {t(`promises.${key}`)}
          </Text>
        </Row>
      ))}
    </Card>
  );
}
