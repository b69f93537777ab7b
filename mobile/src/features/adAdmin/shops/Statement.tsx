import { addMonths, type AdStatement } from '@marketplace/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/services/api';
import { formatMonth, formatPrice } from '@/shared/format';
import {
  Card,
  Column,
  Divider,
  flex,
  Hint,
  IconButton,
  KeyValueRow,
  QueryView,
  Row,
  Section,
  Text,
} from '@/shared/ui';

function Line({ text, booked, delivered, deliveredByMonthEnd, charge }: AdStatement['lines'][number]) {
  const { t } = useTranslation(['adShops', 'adAdmin']);
  const views = (count: number) => t('adAdmin:views', { count });
  const sold = [booked !== null && views(booked), charge && formatPrice(charge.price, charge.currency)];
  const rows = [
    ['booked', sold.filter(Boolean).join(' · ')],
    ['delivered', views(delivered)],
    ['left', booked !== null && booked > deliveredByMonthEnd && views(booked - deliveredByMonthEnd)],
    ['owed', charge ? formatPrice(charge.owed, charge.currency) : t('statement.noPrice')],
  ] as const;
  return (
    <>
      <Column gap="xs">
        <Text variant="bodyStrong">{text}</Text>
        {rows.map(([name, value]) => (
          <KeyValueRow key={name} label={t(`statement.${name}`)} value={value} />
        ))}
      </Column>
      <Divider />
    </>
  );
}

function Month({ statement, onChange }: { statement: AdStatement; onChange: (month: string) => void }) {
  const { t } = useTranslation('adShops', { keyPrefix: 'statement' });
  const { month, lines, totals } = statement;
  return (
    <Card>
      <Row>
        <IconButton
          repeatable
          icon="chevron-back"
          variant="inset"
          label={t('previous')}
          onPress={() => onChange(addMonths(month, -1))}
        />
        <Text variant="strong" align="center" aria-live="polite" style={flex.fill}>
          {formatMonth(`${month}-01`, 'UTC')}
        </Text>
        <IconButton
          repeatable
          icon="chevron-forward"
          variant="inset"
          label={t('next')}
          onPress={() => onChange(addMonths(month, 1))}
        />
      </Row>
      {lines.map((line) => (
        <Line key={line.id} {...line} />
      ))}
      {totals.map(({ currency, owed }) => (
        <KeyValueRow
          key={currency}
          strong
          label={t('total', { currency })}
          value={formatPrice(owed, currency)}
        />
      ))}
      <Hint>{t(lines.length > 0 ? 'hint' : 'empty')}</Hint>
    </Card>
  );
}

export function Statement({ name }: { name: string }) {
  const { t } = useTranslation('adShops');
  const [month, setMonth] = useState<string>();
  const statement = useApiQuery('getAdStatement', { query: { name, month } }, { keepPrevious: true });
  return (
    <Section title={t('statement.title')}>
      <QueryView query={statement}>{(data) => <Month statement={data} onChange={setMonth} />}</QueryView>
    </Section>
  );
}
