import { formatChoice, formatChoiceName } from '@/features/wardrobe/presentation/rug-labels';
import type { RugChoice } from '@/features/wardrobe/domain/rug-choice';
import type { Messages } from '@/localization/british-messages';

import type { YardEntry, YardJobs } from '../domain/yard-jobs';

/** The yard list as plain text, one horse a line, with changes first. */
export function formatYardJobs(jobs: YardJobs, heading: string, messages: Messages): string {
  return [
    heading,
    ...[jobs.toChange, jobs.toLeave].map((entries) =>
      entries
        .map((entry) => `${entry.horse.name}: ${formatInstruction(entry, messages)}`)
        .join('\n'),
    ),
  ]
    .filter(Boolean)
    .join('\n\n');
}

function formatInstruction({ current, change }: YardEntry, messages: Messages): string {
  const text = messages.yardList;
  if (!change) {
    return current.weightG === null
      ? text.shareLeaveOff
      : text.formatShareLeaveOn(formatRug(current, messages));
  }

  const formatAction = change.action === 'put_on' ? text.formatSharePutOn : text.formatShareSwapTo;
  const action =
    change.action === 'take_off'
      ? text.shareTakeOff
      : formatAction(formatRug(change.advised, messages));
  const notes = [
    ...(change.requiresWaterproof ? [messages.verdict.requiresWaterproof] : []),
    ...change.warnings.map((warning) => messages.verdict.warnings[warning]),
  ];
  return [action, ...notes].join('. ');
}

function formatRug(choice: RugChoice, messages: Messages): string {
  return (choice.rug ? formatChoice : formatChoiceName)(choice, messages);
}
