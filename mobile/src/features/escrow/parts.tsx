import type { Escrow, EscrowParty } from '@marketplace/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Column, flex, Hint, MemberName, Row, Text } from '@/shared/ui';

export function PartyRow({
  escrow,
  party,
  children,
}: {
  escrow: Escrow;
  party: EscrowParty;
  children?: ReactNode;
}) {
  const { t } = useTranslation('escrow');
  return (
    <Row gap="md">
      <Avatar member={escrow[party]} />
      <View accessible style={flex.fill}>
        <MemberName member={escrow[party]} variant="bodyStrong" numberOfLines={2} />
        <Hint>{t(party)}</Hint>
      </View>
      {children}
    </Row>
  );
}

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
  return (['disputeReason', 'resolutionNote'] as const)
    .filter((name) => escrow[name])
    .map((name) => (
      <Column key={name} gap="xxs">
        <Text variant="label" tone="secondary">
          {t(name)}
        </Text>
        <Text>{escrow[name]}</Text>
      </Column>
    ));
}
