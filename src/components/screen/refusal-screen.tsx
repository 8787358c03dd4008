import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useCatalog } from '@/localization/messages-context';

import { ModalScreen } from './modal-screen';
import { ScrollContent } from './screen';
import { useCloseScreen } from './use-close-screen';

type RefusalScreenProps = Readonly<{ title?: string; body?: string }>;

/** Explains why a modal cannot open. By default, its record no longer exists. */
export function RefusalScreen({ title, body }: RefusalScreenProps) {
  const { common } = useCatalog();
  const closeScreen = useCloseScreen();
  return (
    <ModalScreen title={common.appName}>
      <ScrollContent>
        <EmptyState
          title={title ?? common.missingRecordTitle}
          body={body ?? common.missingRecordBody}
        >
          <Button variant="tonal" label={common.goBack} onPress={closeScreen} />
        </EmptyState>
      </ScrollContent>
    </ModalScreen>
  );
}
