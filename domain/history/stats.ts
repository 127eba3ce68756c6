import dayjs from 'dayjs';
import { z } from 'zod';
import { dateField } from '@/domain/fields';
import { runSchema, type Stop } from '@/domain/model';

export const STAT_PERIODS = [7, 30] as const;
export type StatPeriod = (typeof STAT_PERIODS)[number];

/** The two averages are null when there is no completed stop to take them over. */
const figuresSchema = z.object({
  stopsCompleted: z.number(),
  onTimePercent: z.number().nullable(),
  averageMinutesPerStop: z.number().nullable(),
  kegsDelivered: z.number(),
  kegsCollected: z.number(),
  problemCount: z.number(),
});
export type Figures = z.infer<typeof figuresSchema>;

export const statsQuerySchema = z.object({
  days: z.coerce.number('Must be 7 or 30.').pipe(z.literal(STAT_PERIODS, 'Must be 7 or 30.')),
});

/** The answer to `GET /history/stats`. `from` and `to` are dates in the dairy's time zone. */
export const periodStatsSchema = figuresSchema.extend({
  days: z.number(),
  from: z.string(),
  to: z.string(),
  runsCompleted: z.number(),
});
export type PeriodStats = z.infer<typeof periodStatsSchema>;

export const pastRunsQuerySchema = z.object({ before: dateField.optional() });

const pastRunSchema = runSchema.extend({ ...figuresSchema.shape, stopCount: z.number() });
export type PastRun = z.infer<typeof pastRunSchema>;

/** The answer to `GET /history/runs`. `nextBefore` asks for the next page, if there is one. */
export const pastRunsSchema = z.object({
  runs: z.array(pastRunSchema),
  nextBefore: z.string().nullable(),
});
export type PastRuns = z.infer<typeof pastRunsSchema>;

export type StopTimes = Pick<Stop, 'windowEnd' | 'arrivedAt' | 'completedAt'>;
export type RunCounts = Pick<Figures, 'kegsDelivered' | 'kegsCollected' | 'problemCount'>;

const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);

export function figuresOf(stops: StopTimes[], runs: RunCounts[]): Figures {
  // A stop that was confirmed stays completed here, even if a problem was logged at it later.
  const completed = stops.flatMap(({ completedAt, ...stop }) =>
    completedAt ? { ...stop, completedAt } : [],
  );
  const onTime = completed.filter(({ completedAt, windowEnd }) => completedAt <= windowEnd);
  const minutes = completed.flatMap(({ completedAt, arrivedAt }) =>
    // A phone's clock can be corrected between the two.
    arrivedAt ? Math.max(0, dayjs(completedAt).diff(arrivedAt, 'minute', true)) : [],
  );
  return {
    stopsCompleted: completed.length,
    onTimePercent: completed.length ? Math.round((100 * onTime.length) / completed.length) : null,
    averageMinutesPerStop: minutes.length
      ? Math.round((10 * sum(minutes)) / minutes.length) / 10
      : null,
    kegsDelivered: sum(runs.map((run) => run.kegsDelivered)),
    kegsCollected: sum(runs.map((run) => run.kegsCollected)),
    problemCount: sum(runs.map((run) => run.problemCount)),
  };
}
