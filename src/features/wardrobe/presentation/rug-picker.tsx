import { CardSectionList } from '@/components/screen/card-section-list';
import { Badge } from '@/components/ui/badge';
import { ListRow } from '@/components/ui/list-row';
import type { Horse } from '@/features/horses/domain/horse';
import { useCatalog } from '@/localization/messages-context';

import { useRugs, useWearersByRugId } from '../application/use-rugs';
import { sortRugsByFill } from '../domain/rug';
import {
  chooseRug,
  chooseWeight,
  getCurrentChoice,
  isSameChoice,
  STANDARD_WEIGHTS_G,
  type RugChoice,
} from '../domain/rug-choice';
import { ChoiceIcon } from './rug-appearance';
import { formatWeight } from './rug-labels';

type RugPickerProps = Readonly<{
  horse: Horse;
  advised: RugChoice | undefined;
  onPick: (choice: RugChoice) => void;
}>;

/** The advised rug, then owned rugs and plain weights. A rug on another horse cannot be picked. */
export function RugPicker({ horse, advised, onPick }: RugPickerProps) {
  const messages = useCatalog();
  const text = messages.rugs;
  const rugs = useRugs();
  const wearersByRugId = useWearersByRugId();
  const current = getCurrentChoice(horse, rugs);

  function getOtherWearer({ rug }: RugChoice) {
    const wearer = rug && wearersByRugId.get(rug.id);
    return wearer?.id === horse.id ? undefined : wearer;
  }

  function isNotAdvised(choice: RugChoice) {
    return !advised || !isSameChoice(choice, advised);
  }

  function renderRow(choice: RugChoice) {
    const otherWearer = getOtherWearer(choice);
    const weight = formatWeight(choice, messages);
    const details = otherWearer ? text.formatWornBy(otherWearer.name) : weight;
    return (
      <ListRow
        leading={<ChoiceIcon choice={choice} height={30} />}
        title={choice.rug?.name ?? weight}
        subtitle={choice.rug ? details : undefined}
        trailing={isSameChoice(choice, current) ? <Badge icon="check" label={text.onNow} /> : null}
        isDisabled={Boolean(otherWearer)}
        onPress={() => onPick(choice)}
      />
    );
  }

  const owned = sortRugsByFill(rugs).map(chooseRug).filter(isNotAdvised);
  return (
    <CardSectionList
      sections={[
        { key: 'advised', title: text.advised, data: advised ? [advised] : [] },
        {
          key: 'owned',
          title: text.ownedHeading,
          data: owned.filter((choice) => !getOtherWearer(choice)),
        },
        {
          key: 'weights',
          title: text.weightsHeading,
          data: STANDARD_WEIGHTS_G.map(chooseWeight).filter(isNotAdvised),
        },
        { key: 'worn', title: text.wornByOthersHeading, data: owned.filter(getOtherWearer) },
      ]}
      getKey={({ rug, weightG }) => rug?.id ?? String(weightG)}
      renderRow={renderRow}
    />
  );
}
