import type { Programme, ProgrammePhase } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { formatDate } from '@/shared/format';
import type { Tint } from '@/shared/tokens';
import { Badge, Column, Hint, Row, Text } from '@/shared/ui';

const TONES: Record<ProgrammePhase, Tint> = {
  draft: 'warning',
  upcoming: 'info',
  open: 'success',
  closed: 'neutral',
};

export function ProgrammeHeading({ programme }: { programme: Programme & { joinedAt?: string | null } }) {
  const { t } = useTranslation('creators');
  const { title, phase, startsAt, endsAt, joinedAt } = programme;
  return (
    <Column gap="xs">
      <Row gap="xs" wrap>
        <Badge tone={TONES[phase]} label={t(`phases.${phase}`)} />
        {joinedAt && <Badge tone="info" icon="checkmark" label={t('joined')} />}
      </Row>
      <Text variant="subheading">{title}</Text>
      <Hint>{t('dates', { start: formatDate(startsAt), end: formatDate(endsAt) })}</Hint>
    </Column>
  );
}
