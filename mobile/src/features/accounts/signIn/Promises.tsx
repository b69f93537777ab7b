import { useTranslation } from 'react-i18next';
import { Card, IconDisc, Row, TitleAndHint } from '@/shared/ui';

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
          <TitleAndHint variant="label" title={t(`promises.${key}`)} />
        </Row>
      ))}
    </Card>
  );
}
