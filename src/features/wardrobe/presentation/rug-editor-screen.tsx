import { router } from 'expo-router';
import { Controller, useWatch } from 'react-hook-form';

import { NumberField, SwatchField, SwitchField, TextField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/form-screen';
import { useEditedRecord } from '@/components/form/use-edited-record';
import { RefusalScreen } from '@/components/screen/refusal-screen';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { useStoredHorses } from '@/features/horses/application/use-horses';
import { HorseSwitcher } from '@/features/horses/presentation/horse-switcher';
import { RUG_PALETTES } from '@/illustrations/palettes';
import { parseNumberInput } from '@/infrastructure/number-input';
import { useCatalog } from '@/localization/messages-context';

import { useDeleteRug, useRugs, useSaveRug } from '../application/use-rugs';
import { RUG_COLORS } from '../domain/rug';
import { RugStage } from './rug-stage';
import { FILL_RULE, useRugForm } from './use-rug-form';

const FILL_STEP_G = 50;

type RugEditorScreenProps = Readonly<{
  /** undefined adds a rug. */
  rugId?: string;
  /** The rug that a new rug is prefilled from. */
  templateId?: string;
}>;

export function RugEditorScreen({ rugId, templateId }: RugEditorScreenProps) {
  const { forms, wardrobe: text } = useCatalog();
  const rugs = useRugs();
  const horses = useStoredHorses();
  const saveRug = useSaveRug();
  const deleteRug = useDeleteRug();
  const { id, record: rug, isMissing } = useEditedRecord(rugs, rugId);

  const form = useRugForm(rug ?? rugs.find((template) => template.id === templateId));
  const { control } = form;
  const [fillText, color, neckCover] = useWatch({ control, name: ['fillG', 'color', 'neckCover'] });
  const fillG = parseNumberInput(fillText, FILL_RULE.unit) ?? 0;

  if (isMissing) return <RefusalScreen />;
  return (
    <FormScreen
      title={rug ? text.editTitle : text.newTitle}
      form={form}
      onSave={(values) => saveRug.mutateAsync({ ...values, id })}
      deletion={
        rug && {
          label: text.deleteRug,
          confirmation: { title: text.formatDeleteTitle(rug.name), message: text.deleteBody },
          onDelete: () => deleteRug.mutateAsync(rug),
        }
      }
    >
      <RugStage rug={{ fillG, color, neckCover }} height={104} />
      <TextField
        control={control}
        name="name"
        label={forms.name}
        placeholder={text.namePlaceholder}
      />
      <RowGroup>
        <NumberField
          control={control}
          name="fillG"
          label={text.fill}
          hint={text.fillHint}
          rule={FILL_RULE}
          step={FILL_STEP_G}
        />
        {(['waterproof', 'neckCover'] as const).map((name) => (
          <SwitchField key={name} control={control} name={name} label={text[name]} />
        ))}
      </RowGroup>
      <SwatchField
        control={control}
        name="color"
        label={text.color}
        options={RUG_COLORS.map((value) => ({
          value,
          label: text.colors[value],
          color: RUG_PALETTES[value].fabric,
        }))}
      />
      <Section title={text.assignedTo}>
        <Controller
          control={control}
          name="horseId"
          render={({ field: { value, onChange } }) => (
            <HorseSwitcher
              horses={horses}
              selectedId={value}
              wildcard={{ label: text.anyHorse, onSelect: () => onChange(null) }}
              onSelect={onChange}
            />
          )}
        />
      </Section>
      {rug && (
        <Button
          variant="tonal"
          icon="copy"
          label={text.duplicate}
          onPress={() => router.replace({ pathname: '/rug/new', params: { templateId: rug.id } })}
        />
      )}
    </FormScreen>
  );
}
