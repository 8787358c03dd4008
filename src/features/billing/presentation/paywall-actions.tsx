import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { useCatalog } from '@/localization/messages-context';

import { useIsPro } from '../application/use-entitlement';
import { useOffer, useStoreRequest } from '../application/use-store-request';

export function PaywallActions({ onUnlocked }: Readonly<{ onUnlocked: () => void }>) {
  const { billing, common } = useCatalog();
  const isPro = useIsPro();
  const offer = useOffer();
  const { sendRequest, pendingRequest, outcome } = useStoreRequest((result) => {
    if (result === 'unlocked') onUnlocked();
  });
  const isFailure = outcome === 'purchaseFailed' || outcome === 'restoreFailed';
  const outcomeText = outcome && outcome !== 'unlocked' ? billing[outcome] : null;
  useAnnouncement(outcomeText);

  if (isPro) {
    return (
      <>
        <Notice tone="neutral" icon="check" body={billing.unlocked} />
        <Button label={common.continue} onPress={onUnlocked} />
      </>
    );
  }
  if (offer.data === null) return <Notice tone="neutral" icon="info" body={billing.notOnSale} />;

  const isBuying = pendingRequest === 'purchase';
  return (
    <>
      {outcomeText !== null && (
        <Notice
          tone={isFailure ? 'danger' : 'neutral'}
          icon={isFailure ? 'error' : 'info'}
          body={outcomeText}
        />
      )}
      {offer.isError && !offer.data && (
        <Notice tone="warning" icon="offline" body={billing.priceUnavailable} />
      )}
      {offer.data ? (
        <Button
          label={isBuying ? billing.buying : billing.formatBuy(offer.data.priceText)}
          isBusy={isBuying}
          isDisabled={pendingRequest === 'restore'}
          onPress={() => sendRequest('purchase')}
        />
      ) : (
        <Button
          label={offer.isPending ? billing.loadingPrice : common.retry}
          isBusy={offer.isPending}
          onPress={offer.refetch}
        />
      )}
      <Button
        variant="plain"
        label={billing.restore}
        isBusy={pendingRequest === 'restore'}
        isDisabled={isBuying}
        onPress={() => sendRequest('restore')}
      />
    </>
  );
}
