import { router } from 'expo-router';

import { CardSectionList } from '@/components/screen/card-section-list';
import { Screen, ScrollContent } from '@/components/screen/screen';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useIsPro } from '@/features/billing/application/use-entitlement';
import { UpgradePrompt } from '@/features/billing/presentation/upgrade-prompt';
import { useSelectedHorse } from '@/features/horses/application/horse-selection';
import type { Horse } from '@/features/horses/domain/horse';
import { NoHorseState } from '@/features/horses/presentation/no-horse-state';
import { YardSwitcher } from '@/features/verdict/presentation/yard-switcher';
import { groupIntoRuns } from '@/infrastructure/collections';
import { useDateFormats } from '@/localization/date-formats-context';
import { useCatalog } from '@/localization/messages-context';

import { useLog } from '../application/use-log';
import { sortNewestFirst } from '../domain/log-entry';
import { LogEntryRow } from './log-entry-row';
import { OffsetCard } from './offset-card';
import { UnloadedLog } from './unloaded-log';

const YEAR_AND_MONTH_LENGTH = 'YYYY-MM'.length;

function openNewEntry() {
  router.navigate('/log-entry/new');
}

export function LogScreen() {
  const { log: text } = useCatalog();
  const isPro = useIsPro();
  const horse = useSelectedHorse();

  if (!isPro || !horse) {
    return (
      <Screen title={text.title}>
        {isPro ? <NoHorseState /> : <UpgradePrompt feature="log" />}
      </Screen>
    );
  }
  return (
    <Screen
      title={text.title}
      actions={<Button isCompact icon="add" accessibilityLabel={text.add} onPress={openNewEntry} />}
    >
      <YardSwitcher isPinned selectedId={horse.id} />
      <HorseLog key={horse.id} horse={horse} />
    </Screen>
  );
}

function HorseLog({ horse }: Readonly<{ horse: Horse }>) {
  const { log: text } = useCatalog();
  const { formatMonth } = useDateFormats();
  const log = useLog(horse.id);
  const { entries } = log;

  if (!entries) return <UnloadedLog log={log} />;
  if (entries.length === 0) {
    return (
      <ScrollContent>
        <EmptyState
          scene={{ sky: 'sun', coatColor: horse.coatColor, clip: horse.clip }}
          title={text.emptyTitle}
          body={text.formatEmptyBody(horse.name)}
        >
          <Button variant="tonal" label={text.addFirst} onPress={openNewEntry} />
        </EmptyState>
      </ScrollContent>
    );
  }

  const months = groupIntoRuns(sortNewestFirst(entries), ({ date }) =>
    date.slice(0, YEAR_AND_MONTH_LENGTH),
  );
  return (
    <CardSectionList
      header={<OffsetCard horse={horse} />}
      sections={months.map(({ key, items }) => ({
        key,
        title: formatMonth(items[0].date),
        data: items,
      }))}
      getKey={({ id }) => id}
      renderRow={(entry) => <LogEntryRow entry={entry} />}
    />
  );
}
