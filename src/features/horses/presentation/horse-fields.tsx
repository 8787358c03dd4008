import type { ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';

import {
  ChoiceField,
  NumberField,
  SwatchField,
  SwitchField,
  TextField,
} from '@/components/form/fields';
import { RowGroup } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { HorseAvatar, HorseIllustration } from '@/illustrations/horse';
import { COAT_PALETTES } from '@/illustrations/palettes';
import { Stage } from '@/illustrations/stage';
import { parseNumberInput } from '@/infrastructure/number-input';
import { useCatalog } from '@/localization/messages-context';

import { BREEDS, CLIPS, COAT_COLORS, SHELTERS } from '../domain/horse';
import type { RugSelection } from '../domain/rug-selection';
import { AGE_RULE, BCS_RULE, type HorseForm } from './use-horse-form';

type HorseFieldsProps = Readonly<{
  control: HorseForm['control'];
  renderRugField: (props: {
    value: RugSelection;
    onChange: (rug: RugSelection) => void;
  }) => ReactElement;
}>;

export function HorseFields({ control, renderRugField }: HorseFieldsProps) {
  const { forms, horseEditor: text } = useCatalog();
  const [coatColor, bcsText] = useWatch({ control, name: ['coatColor', 'bcs'] });
  const conditionDescription = text.conditionDescriptions[(parseNumberInput(bcsText) ?? 0) - 1];

  return (
    <>
      <TextField
        control={control}
        name="name"
        label={forms.name}
        placeholder={text.namePlaceholder}
        autoCapitalize="words"
        leading={<HorseAvatar coatColor={coatColor} size={52} />}
      />
      <ChoiceField
        control={control}
        name="clip"
        label={text.clip}
        minTileWidth={94}
        options={CLIPS.map((clip) => ({
          value: clip,
          label: text.clips[clip],
          picture: (
            <Stage>
              <HorseIllustration coatColor={coatColor} clip={clip} height={62} />
            </Stage>
          ),
        }))}
      />
      <ChoiceField
        control={control}
        name="breed"
        label={text.breed}
        minTileWidth={140}
        options={BREEDS.map((breed) => ({
          value: breed,
          label: text.breeds[breed],
          description: text.breedExamples[breed],
        }))}
      />
      <RowGroup>
        <NumberField
          control={control}
          name="ageYears"
          label={text.age}
          hint={text.ageUnit}
          rule={AGE_RULE}
        />
        <NumberField
          control={control}
          name="bcs"
          label={text.condition}
          hint={conditionDescription ?? text.conditionScale}
          rule={BCS_RULE}
        />
      </RowGroup>
      <ChoiceField
        control={control}
        name="shelter"
        label={text.shelter}
        minTileWidth={260}
        options={SHELTERS.map((shelter) => ({
          value: shelter,
          label: text.shelters[shelter],
          description: text.shelterExamples[shelter],
        }))}
      />
      <RowGroup>
        <SwitchField
          control={control}
          name="isStabledAtNight"
          label={text.stabledAtNight}
          hint={text.stabledAtNightHint}
        />
      </RowGroup>
      <SwatchField
        control={control}
        name="coatColor"
        label={text.coatColor}
        options={COAT_COLORS.map((color) => ({
          value: color,
          label: text.coatColors[color],
          color: COAT_PALETTES[color].body,
        }))}
      />
      <Section title={text.currentRug}>
        <Controller
          control={control}
          name="currentRug"
          render={({ field: { value, onChange } }) => renderRugField({ value, onChange })}
        />
      </Section>
    </>
  );
}
