import { useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { contentStyles } from '@/components/screen/screen';
import { ChoiceGrid, OptionTile } from '@/components/ui/choice-grid';
import type { RugSelection } from '@/features/horses/domain/rug-selection';
import { useCatalog } from '@/localization/messages-context';
import { SPACING } from '@/theme/metrics';

import { sortRugsByFill, type Rug } from '../domain/rug';
import { chooseRug, chooseWeight, STANDARD_WEIGHTS_G } from '../domain/rug-choice';
import { ChoiceIcon } from './rug-appearance';
import { formatShortFill } from './rug-labels';

const RUG_TILE_WIDTH = 102;

type RugSelectionFieldProps = Readonly<{
  rugs: readonly Rug[];
  value: RugSelection;
  onChange: (selection: RugSelection) => void;
}>;

/** A form control that selects one of `rugs` or a plain weight. */
export function RugSelectionField({ rugs, value, onChange }: RugSelectionFieldProps) {
  const messages = useCatalog();
  const { fontScale } = useWindowDimensions();
  const [initialValue] = useState(value);

  // The initial selection is always on offer and in view, even if it is an unusual weight.
  const initialRug = rugs.find(({ id }) => id === initialValue.rugId);
  const otherRugs = sortRugsByFill(rugs).filter((rug) => rug !== initialRug);
  const weightsG = new Set([...STANDARD_WEIGHTS_G, initialRug ? null : initialValue.weightG]);
  const isRugSelected = rugs.some(({ id }) => id === value.rugId);

  return (
    <>
      {rugs.length > 0 && (
        <FlatList
          horizontal
          role="radiogroup"
          aria-label={messages.rugs.ownedHeading}
          data={initialRug ? [initialRug, ...otherRugs] : otherRugs}
          keyExtractor={({ id }) => id}
          renderItem={({ item: rug }) => (
            <View style={{ width: RUG_TILE_WIDTH * fontScale }}>
              <OptionTile
                option={{
                  value: rug.id,
                  label: rug.name,
                  description: messages.rugs.formatGrams(rug.fillG),
                  picture: <ChoiceIcon choice={chooseRug(rug)} height={34} />,
                }}
                isSelected={rug.id === value.rugId}
                onSelect={() => onChange({ weightG: rug.fillG, rugId: rug.id })}
              />
            </View>
          )}
          windowSize={5}
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={contentStyles.fullBleed}
          contentContainerStyle={styles.rugTiles}
        />
      )}
      <ChoiceGrid
        label={messages.rugs.weightsHeading}
        minTileWidth={68}
        options={[...weightsG].map(chooseWeight).map((choice) => ({
          value: choice.weightG,
          label: formatShortFill(choice, messages),
          picture: <ChoiceIcon choice={choice} height={26} />,
        }))}
        value={isRugSelected ? undefined : value.weightG}
        onChange={(weightG) => onChange({ weightG, rugId: null })}
      />
    </>
  );
}

const styles = StyleSheet.create({ rugTiles: { paddingHorizontal: SPACING.lg, gap: SPACING.sm } });
