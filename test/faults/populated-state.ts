import { getLogStore } from '@/features/log/data/log-store';

import { buildProState } from '../app/stored-state';
import { buildHorse, buildLogEntry, buildReminder, buildRug } from '../builders';

export const BRAMBLE = buildHorse({
  currentRugId: 'rug-1',
  currentRugWeightG: 200,
  comfortOffsetC: 0.5,
});

export const JUNO = buildHorse({ id: 'horse-2', name: 'Juno' });

export const BRAMBLE_LOG_STORE = getLogStore(BRAMBLE.id);

/** Bramble wears and owns the Navy turnout. Each horse has one reminder and one log entry. */
export const POPULATED_STATE = buildProState({
  horses: [BRAMBLE, JUNO],
  rugs: [buildRug({ horseId: BRAMBLE.id })],
  reminders: [
    buildReminder(),
    buildReminder({ id: 'reminder-2', horseId: JUNO.id, timeLocal: '18:00' }),
  ],
  logEntries: [
    buildLogEntry({ feedback: 'cold' }),
    buildLogEntry({ id: 'entry-2', horseId: JUNO.id }),
  ],
});
