import { Mutex } from 'async-mutex';
import { z } from 'zod';

import { groupItems, splitIntoChunks } from '../../domain/collections';
import { addMonths, type DateRange, toLocalDate } from '../../domain/dates/calendar';
import { AppError } from '../../domain/errors';
import type { Clock } from '../../domain/platform/device';
import type { CurrencyPair, RateCache } from '../../domain/rates/rateCache';
import type { RateRequest, RateServices } from '../../domain/rates/services';
import { dateField, rateField } from '../../domain/records/fields';
import { createYielder } from '../../domain/scheduling';
import { type ApiClient, ApiError, type ApiSchemas } from '../api/apiClient';

type RateSeries = Pick<ApiSchemas['RateSeries'], 'gaps'> & {
  runs: (Omit<ApiSchemas['RateRun'], 'source'> & { source: string })[];
};

/** Rates are published once a day, so a year that was just downloaded is not requested again for this long. */
const REFRESH_INTERVAL_MS = 30 * 60_000;
const STORE_CHUNK_SIZE = 400;

const rangeShape = { startDate: dateField, endDate: dateField };

/** These values are written into the ledger, so they are validated although they come from our own server. */
const seriesSchema: z.ZodType<RateSeries> = z.object({
  runs: z.array(
    z.object({ ...rangeShape, date: dateField, value: rateField, source: z.string(), isFinal: z.boolean() }),
  ),
  gaps: z.array(z.object({ ...rangeShape, reason: z.enum(['pending', 'unavailable']) })),
});

async function fetchSeries(api: ApiClient, pair: CurrencyPair, range: DateRange): Promise<RateSeries> {
  try {
    const params = { ...pair, start: range.startDate, end: range.endDate };
    return seriesSchema.parse(await api.sendRequest({ url: '/rates/series', params }));
  } catch (error) {
    const code = error instanceof ApiError ? error.code : undefined;
    if (code === 'unknown_currency') return { runs: [], gaps: [{ ...range, reason: 'unavailable' }] };
    throw new AppError(code === 'offline' ? 'rates.offline' : 'rates.unreachable', {}, { cause: error });
  }
}

/** Requests whole calendar years, so that the server learns no transaction's date. */
export function createRateDownloader(api: ApiClient, rates: RateCache, clock: Clock): RateServices['downloadRates'] {
  const downloadTimes = new Map<string, number>();
  const mutex = new Mutex();

  function getYearKey({ base, quote, date }: RateRequest): string {
    return `${base}/${quote}/${date.slice(0, 4)}`;
  }

  function isDownloadDue(request: RateRequest): boolean {
    const { base, quote, date } = request;
    if (clock.getNow().getTime() - (downloadTimes.get(getYearKey(request)) ?? 0) < REFRESH_INTERVAL_MS) return false;
    return !rates.findRate(base, quote, date)?.isFinal && !rates.isRateUnavailable(base, quote, date);
  }

  async function downloadPair(requests: RateRequest[]): Promise<void> {
    const dueRequests = [...groupItems(requests, getYearKey).values()].flatMap(
      (group) => group.find(isDownloadDue) ?? [],
    );
    const [firstRequest] = dueRequests;
    if (!firstRequest) return;
    const pair = { base: firstRequest.base, quote: firstRequest.quote };
    const years = dueRequests.map(({ date }) => Number(date.slice(0, 4)));
    const range = { startDate: `${Math.min(...years)}-01-01`, endDate: `${Math.max(...years)}-12-31` };
    const { runs, gaps } = await fetchSeries(api, pair, range);

    const yieldIfDue = createYielder();
    for (const chunk of splitIntoChunks(runs, STORE_CHUNK_SIZE)) {
      rates.storeRates(chunk.map((run) => ({ ...pair, ...run })));
      await yieldIfDue();
    }
    const unavailableGaps = gaps.filter(({ reason }) => reason === 'unavailable');
    rates.storeRates(
      [],
      unavailableGaps.map(({ startDate, endDate }) => ({ ...pair, startDate, endDate })),
    );
    for (const request of dueRequests) downloadTimes.set(getYearKey(request), clock.getNow().getTime());
  }

  return (requests) =>
    mutex.runExclusive(async () => {
      // Nothing is published further ahead, and a mistyped year must not widen the request beyond the server's limit.
      const lastDate = addMonths(toLocalDate(clock.getNow()), 1);
      const answerableRequests = requests.filter(({ base, quote, date }) => base !== quote && date <= lastDate);
      for (const pairRequests of groupItems(answerableRequests, ({ base, quote }) => base + quote).values()) {
        await downloadPair(pairRequests);
      }
    });
}
