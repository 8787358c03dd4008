import { millisecondsInHour } from 'date-fns/constants';

import type { Horse } from '@/features/horses/domain/horse';
import { computeComfortOffsetC } from '@/features/log/domain/comfort-offset';
import { createLogEntry } from '@/features/log/domain/create-log-entry';
import type { LogEntry } from '@/features/log/domain/log-entry';
import type { Reminder } from '@/features/reminders/domain/reminder';
import type { Rug } from '@/features/wardrobe/domain/rug';
import { addLocalDays, getDeviceDate } from '@/infrastructure/local-time';

export type YardRecords = Readonly<{
  horses: Horse[];
  rugs: Rug[];
  reminders: Reminder[];
  logEntries: LogEntry[];
}>;

type HorseRow = [
  Horse['name'],
  Horse['coatColor'],
  Horse['clip'],
  Horse['breed'],
  Horse['shelter'],
];
type RugRow = [Rug['name'], Rug['color'], Rug['fillG']];

const HORSE_ROWS: readonly HorseRow[] = [
  ['Bramble', 'bay', 'hunter', 'warmblood', 'none'],
  ['Pip', 'grey', 'blanket', 'warmblood', 'built'],
  ['Juno', 'chestnut', 'full', 'thoroughbred_arab', 'none'],
  ['Otis', 'black', 'none', 'cob_draught', 'natural'],
  ['Fudge', 'dun', 'trace', 'native_pony', 'none'],
  ['Honey', 'palomino', 'hunter', 'cob_draught', 'natural'],
  ['Merlin', 'grey', 'full', 'warmblood', 'built'],
  ['Clover', 'bay', 'none', 'native_pony', 'natural'],
  ['Rowan', 'chestnut', 'blanket', 'thoroughbred_arab', 'none'],
  ['Tansy', 'dun', 'trace', 'cob_draught', 'none'],
  ['Flint', 'black', 'hunter', 'warmblood', 'natural'],
  ['Willow', 'palomino', 'none', 'warmblood', 'built'],
];

const RUG_ROWS: readonly RugRow[] = [
  ['Navy turnout', 'navy', 200],
  ['Teal turnout', 'teal', 100],
  ['Purple lightweight', 'purple', 100],
  ['Red heavy', 'red', 350],
  ['Rain sheet', 'sky', 0],
  ['Winter stable', 'gold', 220],
  ['Green turnout', 'green', 250],
  ['Orange turnout', 'orange', 100],
];

/** The rug index that a horse wears, by horse index. */
const WORN_RUG_INDEXES = new Map([
  [1, 1],
  [2, 2],
  [4, 4],
]);

const FEEDBACK_CYCLE: readonly LogEntry['feedback'][] = ['fine', 'cold', 'fine', 'fine', 'warm'];

export type YardSize = Readonly<{ horseCount: number; rugCount: number; logEntryCount: number }>;

/** Repeats `rows` up to `count` items, numbering the names of each repetition. */
function repeatRows<Row extends [string, ...unknown[]]>(rows: readonly Row[], count: number) {
  return Array.from({ length: Math.ceil(count / rows.length) }, (_, repetition) =>
    rows.map((row) => ({ row, name: repetition === 0 ? row[0] : `${row[0]} ${repetition + 1}` })),
  )
    .flat()
    .slice(0, count);
}

function createRugs({ rugCount, horseCount }: YardSize): Rug[] {
  return repeatRows(RUG_ROWS, rugCount).map(({ row: [, color, fillG], name }, index) => ({
    id: `rug-${index}`,
    name,
    color,
    fillG,
    waterproof: color !== 'gold',
    neckCover: fillG > 300,
    horseId: color === 'navy' ? `horse-${index % horseCount}` : null,
  }));
}

function createHorses({ horseCount }: YardSize, rugs: readonly Rug[], nowMs: number): Horse[] {
  const changedAt = new Date(nowMs - 14 * millisecondsInHour).toISOString();
  return repeatRows(HORSE_ROWS, horseCount).map(({ row, name }, index) => {
    const [, coatColor, clip, breed, shelter] = row;
    const wornRug = rugs[WORN_RUG_INDEXES.get(index) ?? -1];
    return {
      id: `horse-${index}`,
      name,
      coatColor,
      clip,
      breed,
      shelter,
      ageYears: 6 + ((5 + index * 3) % 14),
      ageEnteredAt: changedAt,
      bcs: 5,
      isStabledAtNight: shelter === 'built',
      currentRugWeightG: wornRug?.fillG ?? null,
      currentRugId: wornRug?.id ?? null,
      rugChangedAt: wornRug ? changedAt : null,
      rugChosenUntil: null,
      comfortOffsetC: 0,
      offsetResetCount: 0,
      createdAt: changedAt,
    };
  });
}

function createLog(horse: Horse, rugs: readonly Rug[], entryCount: number, nowMs: number) {
  return Array.from({ length: entryCount }, (_, index) => {
    const rug = rugs[index % 2];
    const values = {
      date: addLocalDays(getDeviceDate(nowMs), index - entryCount),
      feelsLikeC: ((index * 5) % 7) - 4 + (index % 2) * 3,
      feedback: FEEDBACK_CYCLE[index % FEEDBACK_CYCLE.length] ?? 'fine',
      rug: { weightG: rug?.fillG ?? null, rugId: rug?.id ?? null },
    };
    return createLogEntry(values, {
      id: `${horse.id}-entry-${index}`,
      horse,
      rugs,
      existing: undefined,
    });
  });
}

/** The first horse has just under half of a large log, and the others share the rest. */
function getLogEntryCount({ horseCount, logEntryCount }: YardSize, horseIndex: number): number {
  const otherCount = horseCount > 1 ? Math.ceil(logEntryCount / 2 / (horseCount - 1)) : 0;
  return horseIndex === 0 ? logEntryCount - otherCount * (horseCount - 1) : otherCount;
}

export function createSampleYard(size: YardSize, nowMs: number): YardRecords {
  const rugs = createRugs(size);
  const logs = createHorses(size, rugs, nowMs).map((horse, index) => {
    const entries = createLog(horse, rugs, getLogEntryCount(size, index), nowMs);
    return { horse: { ...horse, comfortOffsetC: computeComfortOffsetC(horse, entries) }, entries };
  });
  const horses = logs.map(({ horse }) => horse);

  const reminders = horses.slice(0, rugs.length > 0 ? 2 : 0).map((horse, index): Reminder => ({
    id: `reminder-${index}`,
    notificationId: `reminder-${index}`,
    horseId: horse.id,
    type: index === 0 ? 'change' : 'check',
    timeLocal: index === 0 ? '16:30' : '21:00',
    enabled: true,
  }));
  return { horses, rugs, reminders, logEntries: logs.flatMap(({ entries }) => entries) };
}
