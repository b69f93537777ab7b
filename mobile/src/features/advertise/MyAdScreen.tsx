import type { AdRequest } from '@marketplace/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { DailyChart, figureText } from '@/features/adAdmin';
import { AdBanner } from '@/features/ads';
import { refreshScreen, useApiMutation, useApiQuery } from '@/services/api';
import { formatDate, formatPrice } from '@/shared/format';
import {
  Button,
  Card,
  Hint,
  KeyValueRow,
  QueryView,
  Row,
  Screen,
  Section,
  showToast,
  StatTile,
  Text,
} from '@/shared/ui';
import { Standing } from './Standing';

const FIGURES = ['views', 'clicks', 'clickRate', 'reach'] as const;

function Report({ id }: { id: string }) {
  const { t } = useTranslation(['advertise', 'adAdmin']);
  const report = useApiQuery('getAdRequestReport', { params: { id } });
  return (
    <Section title={t('adAdmin:report.title')}>
      <QueryView query={report}>
        {({ totals, days }) => (
          <>
            <Row wrap>
              {FIGURES.map((name) => (
                <StatTile
                  key={name}
                  label={t(`adAdmin:figures.${name}`)}
                  value={figureText(name, totals[name])}
                />
              ))}
            </Row>
            {totals.views > 0 && <DailyChart days={days} figures={['views', 'clicks', 'reach']} />}
            <Hint>{t('counting')}</Hint>
          </>
        )}
      </QueryView>
    </Section>
  );
}

function Terms({ request: { target, run, createdAt, note } }: { request: AdRequest }) {
  const { t } = useTranslation('advertise');
  const lines = [
    ['opens', target?.kind === 'profile' ? t('myProfile') : target?.title],
    ['sent', formatDate(createdAt)],
    ['starts', run?.startsAt && formatDate(run.startsAt)],
    ['ends', run?.endsAt && formatDate(run.endsAt)],
    ['price', run?.currency && run.price !== null && formatPrice(run.price, run.currency)],
  ] as const;
  return (
    <Card>
      {lines.map(([name, value]) => (
        <KeyValueRow key={name} label={t(`terms.${name}`)} value={value} />
      ))}
      {note ? <Text tone="secondary">{note}</Text> : null}
    </Card>
  );
}

function WithdrawButton({ id }: { id: string }) {
  const { t } = useTranslation('advertise', { keyPrefix: 'withdraw' });
  const withdraw = useApiMutation('withdrawAdRequest', {
    question: { title: t('title'), message: t('message'), confirmLabel: t('confirm'), destructive: true },
    onSuccess() {
      showToast(t('done'));
      router.dismissTo('/advertise');
    },
  });
  const ask = () => withdraw.mutate({ params: { id } });
  return <Button variant="danger" label={t('action')} busy={withdraw.isPending} onPress={ask} />;
}

export function MyAdScreen() {
  const { t } = useTranslation('advertise');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery('getAdRequest', { params: { id } });
  return (
    <Screen scroll title={t('yours')} onRefresh={refreshScreen}>
      <QueryView query={query}>
        {(request) => (
          <>
            <AdBanner ad={request.banner} />
            <Card>
              <Standing request={request} />
            </Card>
            <Terms request={request} />
            {request.run && <Report id={id} />}
            {request.answer === 'waiting' && <WithdrawButton id={id} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
