import { suggestedJobRoutes } from '@rung/shared/jobs';
import { opportunityRoutes } from '@rung/shared/opportunities';
import { RECENT_DAYS, todayRoutes, type Today } from '@rung/shared/today';
import { useFocusEffect } from '@react-navigation/native';
import { differenceInDays } from 'date-fns/differenceInDays';
import { useCallback } from 'react';
import { invalidate, useRead, type Read } from '../api';
import { deviceTimeZone } from '../tracker';

const TOP_MATCHES = 20;

/** Nearly anything that a member does can move these figures, so they are read again on each return to the Feed. */
export function useToday(): Read<Today> {
  useFocusEffect(useCallback(() => void invalidate([todayRoutes.summary.path]), []));
  return useRead(todayRoutes.summary);
}

/** How many of the best suggested jobs were published this week: "20+" if all were, and there are more. */
export function useNewMatches(): number | string | undefined {
  const { data } = useRead(suggestedJobRoutes.list, { query: { limit: TOP_MATCHES } });
  const count = data?.items.filter(
    ({ publishedAt }) => publishedAt && differenceInDays(new Date(), publishedAt) < RECENT_DAYS,
  ).length;
  return count === TOP_MATCHES && data?.nextCursor ? `${count}+` : count;
}

/** "2 / 5": this week's applications against the member's goal. */
export function useWeekProgress(): string | undefined {
  const { data } = useRead(opportunityRoutes.insights, { query: { timeZone: deviceTimeZone() } });
  return data && `${data.weeks.at(-1)?.applied ?? 0} / ${data.weeklyGoal}`;
}
