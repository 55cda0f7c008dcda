import type {Notification} from '../../api/schema';
import {getLocalDate, getWallClockAt} from '../../utils/wallClock';

export type NotificationDay = {key: string; date: string; items: Notification[]};

/** Groups `items` by the device's date, in their order. */
export function groupByDay(items: Notification[]): NotificationDay[] {
  const days = new Map<string, NotificationDay>();
  for (const item of items) {
    const date = getLocalDate(getWallClockAt(item.createdAt));
    const day = days.get(date) ?? {key: date, date, items: []};
    day.items.push(item);
    days.set(date, day);
  }
  return [...days.values()];
}
