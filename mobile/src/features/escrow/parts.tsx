import type { Escrow } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { Column, LabelledText, Text } from '@/shared/ui';

/** What is being paid for. */
export function Subject({ escrow }: { escrow: Escrow }) {
  const { t } = useTranslation('escrow');
  return (
    <Column gap="xxs">
      <Text variant="strong">{escrow.title || t('untitled')}</Text>
      {escrow.description ? <Text tone="secondary">{escrow.description}</Text> : null}
    </Column>
  );
}

/** The buyer's reason and the admin's note, where there are any. */
export function DisputeWords({ escrow }: { escrow: Escrow }) {
  const { t } = useTranslation('escrow');
  return (['disputeReason', 'resolutionNote'] as const).map((name) => (
    <LabelledText key={name} label={t(name)} text={escrow[name]} />
  ));
}
