import { Alert } from 'react-native';

import { showConfirmation } from './show-confirmation';

const showAlert = jest.spyOn(Alert, 'alert').mockImplementation(() => undefined);

function openConfirmation() {
  const result = showConfirmation({
    title: 'Delete Bramble?',
    message: 'This can’t be undone.',
    confirmLabel: 'Delete',
    cancelLabel: 'Cancel',
  });
  const [title, message, buttons, options] = showAlert.mock.lastCall ?? [];
  return { result, title, message, buttons, options };
}

describe('showConfirmation', () => {
  it('shows the request with a cancel and a destructive button', () => {
    expect(openConfirmation()).toMatchObject({
      title: 'Delete Bramble?',
      message: 'This can’t be undone.',
      buttons: [
        { text: 'Cancel', style: 'cancel' },
        { text: 'Delete', style: 'destructive' },
      ],
    });
  });

  it.each([
    ['Delete', true],
    ['Cancel', false],
  ])('on %s resolves to %s', async (label, expected) => {
    const { result, buttons } = openConfirmation();

    buttons?.find(({ text }) => text === label)?.onPress?.();

    await expect(result).resolves.toBe(expected);
  });

  it('resolves to false when Android dismisses the dialog', async () => {
    const { result, options } = openConfirmation();

    options?.onDismiss?.();

    expect(options?.cancelable).toBe(true);
    await expect(result).resolves.toBe(false);
  });
});
