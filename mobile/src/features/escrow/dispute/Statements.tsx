import { escrowReference, isolate, partyOf, type Escrow } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { PhotoStrip } from '@/features/evidence';
import { formatDateTime, memberName } from '@/shared/format';
import { Card, Column, Notice, Section, Text } from '@/shared/ui';
import { StatementForm } from './StatementForm';

/** What both sides have told the admin. A party can add to it while the dispute is open. */
export function Statements({ escrow, asParty }: { escrow: Escrow; asParty?: boolean }) {
  const { t } = useTranslation(['moderation', 'escrow']);
  const { statements = [] } = escrow;
  const reference = escrowReference(escrow.id);
  const isOpen = escrow.state === 'disputed';
  if (!isOpen && statements.length === 0) return null;
  return (
    <Section quiet title={t('statements.title')}>
      {asParty && isOpen && <Notice message={t('statements.shared', { reference })} />}
      {!asParty && statements.length === 0 && <Text tone="secondary">{t('statements.none')}</Text>}
      {statements.map(({ id, authorId, text, photos, at }) => {
        const party = partyOf(escrow, authorId) ?? 'buyer';
        return (
          <Card key={id}>
            <Column gap="xxs">
              <Text variant="label">{`${isolate(memberName(escrow[party]))} · ${t(`escrow:${party}`)}`}</Text>
              <Text variant="caption">{formatDateTime(at)}</Text>
            </Column>
            <Text selectable>{text}</Text>
            <PhotoStrip photos={photos} />
          </Card>
        );
      })}
      {asParty && isOpen && <StatementForm escrowId={escrow.id} />}
    </Section>
  );
}
