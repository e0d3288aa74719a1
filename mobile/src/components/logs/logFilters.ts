import type { DateRange } from '@foyer/contract/logs';
import dayjs from 'dayjs';

/** The filters that the sheet sets, and that every tab shares. */
export type SheetFilter = DateRange & { entranceId?: string };

export interface DatePreset extends DateRange {
  label: string;
}

/** `today` is `YYYY-MM-DD`. */
export function listDatePresets(today: string): DatePreset[] {
  function subtractDays(dayCount: number): string {
    return dayjs(today).subtract(dayCount, 'days').format('YYYY-MM-DD');
  }
  return [
    { label: 'Any time' },
    { label: 'Today', from: today, to: today },
    { label: 'Yesterday', from: subtractDays(1), to: subtractDays(1) },
    { label: 'Last 7 days', from: subtractDays(6), to: today },
    { label: 'Last 30 days', from: subtractDays(29), to: today },
  ];
}

function formatDateRange(range: DateRange): string | undefined {
  const [from, to] = [range.from, range.to].map((date) => date && dayjs(date).format('D MMM YYYY'));
  if (from === to) return from;
  if (!from) return `Until ${to}`;
  return to ? `${from} to ${to}` : `From ${from}`;
}

export function formatFilterSummary(range: DateRange, entranceName?: string): string {
  return [formatDateRange(range), entranceName].filter(Boolean).join(' · ');
}
