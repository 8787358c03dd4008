import type { Messages } from '@/localization/british-messages';

import { getWeightClass, HEAVY_WEIGHT_G, type RugChoice } from '../domain/rug-choice';

/** A plain heavy weight stands for any fill from 300 g. */
function isOpenEnded({ weightG, rug }: RugChoice): boolean {
  return rug === null && weightG === HEAVY_WEIGHT_G;
}

/** "200 g", "300 g or more" or "No rug" */
export function formatFill(choice: RugChoice, { rugs }: Messages): string {
  if (choice.weightG === null) return rugs.weightClasses.none;
  return (isOpenEnded(choice) ? rugs.formatGramsOrMore : rugs.formatGrams)(choice.weightG);
}

/** "200 g", "300 g+", "Sheet" or "None" */
export function formatShortFill(choice: RugChoice, { rugs }: Messages): string {
  if (choice.weightG === null) return rugs.noneShort;
  if (choice.weightG === 0) return rugs.weightClasses.sheet;
  return (isOpenEnded(choice) ? rugs.formatGramsOrMoreShort : rugs.formatGrams)(choice.weightG);
}

/** "Medium", "Waterproof sheet" or "No rug" */
export function formatWeightClass(choice: RugChoice, { rugs }: Messages): string {
  if (choice.weightG === 0 && choice.rug === null) return rugs.waterproofSheet;
  return rugs.weightClasses[getWeightClass(choice.weightG)];
}

/** "Medium, 200 g" or "No rug" */
export function formatWeight(choice: RugChoice, messages: Messages): string {
  const weightClass = formatWeightClass(choice, messages);
  return choice.weightG === null ? weightClass : `${weightClass}, ${formatFill(choice, messages)}`;
}

/** "Navy turnout, 200 g" for an owned rug; otherwise as formatWeight. */
export function formatChoice(choice: RugChoice, messages: Messages): string {
  if (!choice.rug) return formatWeight(choice, messages);
  return `${choice.rug.name}, ${formatFill(choice, messages)}`;
}

/** "Navy turnout" for an owned rug; otherwise "200 g" or "a sheet", for use inside a sentence. */
export function formatChoiceName(choice: RugChoice, messages: Messages): string {
  if (choice.rug) return choice.rug.name;
  return choice.weightG === 0 ? messages.rugs.sheetInSentence : formatFill(choice, messages);
}

/** "Wearing Navy turnout since Sat 17:10" */
export function formatWearing(choice: RugChoice, since: string | null, messages: Messages): string {
  const { rugs } = messages;
  if (choice.weightG === null) {
    return since === null ? rugs.wearingNothing : rugs.formatWearingNothingSince(since);
  }
  const name = formatChoiceName(choice, messages);
  return since === null ? rugs.formatWearing(name) : rugs.formatWearingSince(name, since);
}
