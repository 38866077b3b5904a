import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { ApiSchemas } from '../../src/data/api/apiClient';
import { addDays } from '../../src/domain/dates/calendar';

export interface RateServer {
  url: string;
  /** The query of each request so far. */
  requests: Record<string, string>[];
  /** Sets a pair such as `EUR/GBP` for every day. A pair that is never set has no official rate. */
  setRate(pair: string, value: string, isFinal?: boolean): void;
  stopServer(): void;
}

/** A loopback fake of `GET /rates/series`, for tests and the benchmark. */
export async function startRateServer(): Promise<RateServer> {
  const requests: RateServer['requests'] = [];
  const ratesByPair = new Map<string, { value: string; isFinal: boolean }>();

  function buildSeries({
    base = '',
    quote = '',
    start = '',
    end = '',
  }: Record<string, string>): ApiSchemas['RateSeries'] {
    const rate = ratesByPair.get(`${base}/${quote}`);
    if (!rate) return { base, quote, runs: [], gaps: [{ startDate: start, endDate: end, reason: 'unavailable' }] };
    const runs: ApiSchemas['RateRun'][] = [];
    for (let date = start; date <= end; date = addDays(date, 1))
      runs.push({ ...rate, date, startDate: date, endDate: date, source: 'ecb' });
    return { base, quote, runs, gaps: [] };
  }

  const server = createServer((request, response) => {
    const query = Object.fromEntries(new URLSearchParams(request.url?.split('?')[1]));
    requests.push(query);
    response.setHeader('Content-Type', 'application/json').end(JSON.stringify(buildSeries(query)));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests,
    setRate: (pair, value, isFinal = true) => void ratesByPair.set(pair, { value, isFinal }),
    stopServer: () => server.close().closeAllConnections(),
  };
}
