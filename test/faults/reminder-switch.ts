import { fireEvent, screen } from '@testing-library/react-native';
import { Switch } from 'react-native';

import { applyChange } from '../app/launch-app';

/** Testing Library's role query does not recognize the host component of Switch on Android. */
export function getReminderSwitch(horseName: string) {
  const toggle = screen
    .UNSAFE_getAllByType(Switch)
    .find(({ props }) => props['aria-label'].endsWith(horseName));
  if (!toggle) throw new Error(`No switch label ends with horseName "${horseName}".`);
  return toggle;
}

export function setReminderSwitch(horseName: string, value: boolean): Promise<void> {
  const toggle = getReminderSwitch(horseName);
  return applyChange(() => fireEvent(toggle, 'valueChange', value));
}
