import { router } from 'expo-router';

import { ScrollContent } from '@/components/screen/screen';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useCatalog } from '@/localization/messages-context';

export function NoHorseState() {
  const { horses } = useCatalog();
  return (
    <ScrollContent>
      <EmptyState scene={{ sky: 'sun' }} title={horses.emptyTitle} body={horses.emptyBody}>
        <Button icon="add" label={horses.add} onPress={() => router.navigate('/horse/new')} />
      </EmptyState>
    </ScrollContent>
  );
}
