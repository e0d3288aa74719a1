import { pinSchema } from '@foyer/contract/pins';
import { listPins, listVisitorPins } from '../api/pins';
import { isUnfiltered } from './peopleStore';
import { createPagedStore } from './query/pagedStore';

export const pinListStore = createPagedStore({
  name: 'pins',
  itemSchema: pinSchema,
  fetchPage: listPins,
  shouldPersist: isUnfiltered,
});

/** Keyed by `orgId`. */
export const visitorPinListStore = createPagedStore({
  name: 'visitorPins',
  itemSchema: pinSchema,
  fetchPage: listVisitorPins,
});
