import { adReportFileName, type AdRange, type AdReport } from '@marketplace/contract';
import { useMutation } from '@tanstack/react-query';
import { call, toApiError, toastError, useApiQuery } from '@/services/api';
import { saveCsv } from './saveCsv';

/** One ad, or all the ads of an advertiser. */
export type ReportSubject = { id: string; name?: undefined } | { name: string; id?: undefined };

// Decoding the answer drops this mark, without which Excel garbles accents.
const withByteOrderMark = (csv: string) => csv.replace(/^\ufeff?/, '\ufeff');

export function useReport({ id, name }: ReportSubject, range: AdRange) {
  const options = { keepPrevious: true };
  const ofAd = useApiQuery(
    'getAdReport',
    { params: { id: id ?? '' }, query: range },
    { ...options, enabled: id !== undefined },
  );
  const ofAdvertiser = useApiQuery(
    'getAdvertiserReport',
    { query: { ...range, name: name ?? '' } },
    { ...options, enabled: name !== undefined },
  );
  const report = id === undefined ? ofAdvertiser : ofAd;

  const download = useMutation({
    async mutationFn(shown: AdReport) {
      const query = { from: shown.from, to: shown.to };
      // The screen reloads with the file, so that views counted since it opened are in both.
      const [csv] = await Promise.all([
        id === undefined
          ? call('getAdvertiserReportCsv', { query: { ...query, name } })
          : call('getAdReportCsv', { params: { id }, query }),
        report.refetch(),
      ]);
      await saveCsv(adReportFileName(shown), withByteOrderMark(csv));
    },
    onError: (error) => toastError(toApiError(error)),
  });

  return { report, download };
}
