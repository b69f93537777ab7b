import { AD_REACH_DAYS, type AdFigure, type AdRange, type AdReport } from '@marketplace/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Column, Hint, Notice, QueryView, Row, Section, StatTile } from '@/shared/ui';
import { openAd } from '../links';
import { dayText, figureText, zoneText } from '../words';
import { DailyChart } from './DailyChart';
import { FigureTable } from './FigureTable';
import { RangePicker } from './RangePicker';
import { useReport, type ReportSubject } from './useReport';
import { Versions } from './Versions';

function Figures({ report, byAd }: { report: AdReport; byAd: boolean }) {
  const { t } = useTranslation('adAdmin');
  const { from, to, timeZones, totals, days, ads } = report;
  const tiles = (...names: AdFigure[]) => (
    <Row wrap>
      {names.map((name) => (
        <StatTile
          key={name}
          label={t(`figures.${name}`)}
          value={figureText(name, totals[name])}
          hint={
            name === 'reach' && totals.reach === null
              ? t('report.noReach', { days: AD_REACH_DAYS })
              : t(`meanings.${name}`)
          }
        />
      ))}
    </Row>
  );
  return (
    <>
      <Hint>
        {t(from === to ? 'report.oneDay' : 'report.period', {
          from: dayText(from),
          to: dayText(to),
          zones: timeZones.map(zoneText).join(', '),
        })}
      </Hint>
      {tiles('views', 'clicks', 'clickRate', 'reach')}
      {totals.served + totals.views > 0 ? (
        <DailyChart days={days} figures={['views', 'clicks', 'reach', 'served']} />
      ) : (
        <Notice message={t('report.notShown')} />
      )}
      {tiles('served', 'hides', 'reports')}
      {!byAd && report.versions.length > 1 && <Versions report={report} />}
      {byAd && (
        <FigureTable
          title={t('report.byAd')}
          heading={t('ad')}
          rows={ads}
          describe={({ id, text }) => ({
            key: id,
            label: text,
            onPress: () => openAd(id),
          })}
          totals={totals}
        />
      )}
      <FigureTable
        title={t('report.byDay')}
        heading={t('report.day')}
        rows={[...days].reverse()}
        describe={({ day }) => ({ key: day, label: dayText(day) })}
        totals={totals}
      />
      <Hint>{t('report.reachNote')}</Hint>
    </>
  );
}

export function Report({ subject }: { subject: ReportSubject }) {
  const { t } = useTranslation('adAdmin');
  const [range, setRange] = useState<AdRange>({});
  const { report, download } = useReport(subject, range);
  const shown = report.isPlaceholderData ? undefined : report.data;

  return (
    <Section
      title={t('report.title')}
      style={styles.report}
      action={
        <Button
          size="small"
          variant="outline"
          icon="download-outline"
          label={t('report.export')}
          disabled={!shown}
          busy={download.isPending}
          onPress={() => shown && download.mutate(shown)}
        />
      }
    >
      <RangePicker value={range} shown={report.data} onChange={setRange} />
      <Column aria-busy={report.isPlaceholderData}>
        <QueryView query={report}>
          {(data) => <Figures report={data} byAd={subject.name !== undefined} />}
        </QueryView>
      </Column>
    </Section>
  );
}

const styles = StyleSheet.create({ report: { marginTop: 0 } });
