import { router } from 'expo-router';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { useShowToast } from '@/components/ui/toast';
import { useCatalog } from '@/localization/messages-context';

import { useEntitlementCheck, useIsPro } from '../application/use-entitlement';
import { useStoreRequest } from '../application/use-store-request';

export function ProStatusGroup() {
  const { billing: text, common } = useCatalog();
  const isPro = useIsPro();
  const showToast = useShowToast();
  const check = useEntitlementCheck({ refetchOnMount: false });
  const { sendRequest, pendingRequest } = useStoreRequest((outcome) =>
    showToast({ message: text[outcome] }),
  );

  return (
    <>
      <RowGroup>
        <ListRow
          leading={<Icon name={isPro ? 'check' : 'star'} color="primary" />}
          title={text.title}
          subtitle={isPro ? text.active : text.inactive}
          onPress={isPro ? undefined : () => router.navigate('/paywall')}
        />
        <ListRow
          leading={<Icon name="refresh" color="primary" />}
          title={text.restore}
          subtitle={pendingRequest ? text.buying : undefined}
          trailing={null}
          isDisabled={pendingRequest !== null}
          onPress={() => sendRequest('restore')}
        />
      </RowGroup>
      {check.isError && (
        <Notice tone="neutral" icon="offline" body={text.checkFailed}>
          <Button
            variant="surface"
            isCompact
            label={common.retry}
            isBusy={check.isFetching}
            onPress={check.refetch}
          />
        </Notice>
      )}
    </>
  );
}
