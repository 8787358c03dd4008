import { useConfirm } from '@/components/form/use-confirm';
import { ThemedText } from '@/components/ui/themed-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Gauge } from '@/components/ui/gauge';
import { Column } from '@/components/ui/layout';
import { ErrorNotice } from '@/components/ui/notice';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { COMFORT_OFFSET_RANGE_C, type Horse } from '@/features/horses/domain/horse';
import { useCatalog } from '@/localization/messages-context';

import { useResetComfortOffset } from '../application/use-log';
import { useDescribeOffset } from './use-describe-offset';

type OffsetCardProps = Readonly<{ horse: Horse; hasResetButton?: boolean }>;

export function OffsetCard({ horse, hasResetButton }: OffsetCardProps) {
  const { log: text } = useCatalog();
  const offsetC = horse.comfortOffsetC;
  const { summary, effect } = useDescribeOffset()(horse.name, offsetC);
  return (
    <Card>
      <Column>
        <ThemedText variant="title">{summary}</ThemedText>
        <ThemedText variant="label" color="textSecondary">
          {effect}
        </ThemedText>
      </Column>
      <Gauge
        range={COMFORT_OFFSET_RANGE_C}
        value={offsetC}
        bands={[
          { ...COMFORT_OFFSET_RANGE_C, color: 'surfaceMuted' },
          { min: Math.min(0, offsetC), max: Math.max(0, offsetC), color: 'primary' },
        ]}
        startLabel={text.runsWarm}
        endLabel={text.runsCold}
      />
      {hasResetButton && <ResetOffsetButton horse={horse} />}
    </Card>
  );
}

function ResetOffsetButton({ horse }: Readonly<{ horse: Horse }>) {
  const { common, log: text } = useCatalog();
  const askConfirmation = useConfirm();
  const resetOffset = useResetComfortOffset();
  useAnnouncement(resetOffset.isSuccess ? text.noAdjustment : null);

  async function confirmReset() {
    const isConfirmed = await askConfirmation({
      title: text.resetTitle,
      message: text.resetBody,
      confirmLabel: text.resetConfirm,
    });
    if (isConfirmed) resetOffset.mutate(horse.id);
  }

  return (
    <>
      {resetOffset.isError && <ErrorNotice message={common.writeFailed} />}
      <Button
        variant="tonal"
        label={text.reset}
        isDisabled={horse.comfortOffsetC === 0}
        onPress={confirmReset}
      />
    </>
  );
}
