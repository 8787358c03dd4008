import { createContext, use } from 'react';

import { BRITISH_MESSAGES, type Messages } from './british-messages';
import { NORTH_AMERICAN_MESSAGES } from './north-american-messages';

export const MESSAGES_BY_WORDING = {
  british: BRITISH_MESSAGES,
  north_american: NORTH_AMERICAN_MESSAGES,
};

export const MessagesContext = createContext(BRITISH_MESSAGES);

export function useCatalog(): Messages {
  return use(MessagesContext);
}
