import { Share } from 'react-native';

import { shareText } from './share-text';

const share = jest.spyOn(Share, 'share');

describe('shareText', () => {
  it.each(['sharedAction', 'dismissedAction'] as const)(
    'shares the text as a message and resolves on %s',
    async (action) => {
      share.mockResolvedValue({ action });

      await expect(shareText('Rugs now')).resolves.toBeUndefined();

      expect(share).toHaveBeenCalledWith({ message: 'Rugs now' });
    },
  );

  it('rejects when the share sheet cannot open', async () => {
    share.mockRejectedValue(new Error('Failed to open share dialog'));

    await expect(shareText('Rugs now')).rejects.toThrow('Failed to open share dialog');
  });
});
