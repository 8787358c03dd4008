import type { ReactElement } from 'react';

import { useConfirm } from '@/components/form/use-confirm';
import { useReportWriteFailure } from '@/components/form/use-report-write-failure';
import { CardSectionList, type CardSection } from '@/components/screen/card-section-list';
import type { Horse } from '@/features/horses/domain/horse';
import { useOneTapRugChange } from '@/features/wardrobe/presentation/use-record-rug-change';
import { useCatalog } from '@/localization/messages-context';

import type { YardEntry } from '../domain/yard-jobs';
import { HorseRow } from './horse-row';
import { SwipeToDelete } from './swipe-to-delete';
import { useHorseDeletion } from './use-horse-deletion';

type HorseListProps = Readonly<{
  sections: readonly CardSection<YardEntry>[];
  /** See YardJobs. */
  untilMs?: number;
  header?: ReactElement;
  footer?: ReactElement;
}>;

export function HorseList({ sections, untilMs, header, footer }: HorseListProps) {
  const { horses: text } = useCatalog();
  const askConfirmation = useConfirm();
  const recordRugChange = useOneTapRugChange();
  const getDeletion = useHorseDeletion();
  const reportWriteFailure = useReportWriteFailure();

  async function confirmDeletion(horse: Horse) {
    const { confirmation, onDelete } = getDeletion(horse);
    if (await askConfirmation(confirmation)) await onDelete().catch(reportWriteFailure);
  }

  return (
    <CardSectionList
      header={header}
      footer={footer}
      sections={sections}
      getKey={({ horse }) => horse.id}
      renderRow={(entry) => (
        <SwipeToDelete
          accessibilityLabel={text.formatDelete(entry.horse.name)}
          onDelete={() => confirmDeletion(entry.horse)}
        >
          <HorseRow entry={entry} onDone={(change) => recordRugChange({ ...change, untilMs })} />
        </SwipeToDelete>
      )}
    />
  );
}
