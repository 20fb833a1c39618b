import type { ReactElement } from 'react';

import type { CardLocation } from './cardLocation';
import { DraftEntryCard } from './DraftEntryCard';
import { RememberedFactsCard } from './RememberedFactsCard';
import { SavedEntryCard } from './SavedEntryCard';
import type { MessageCard } from '../../../api';

interface ReplyCardProps {
  card: MessageCard;
  location: CardLocation;
}

/** The return type makes the compiler require a case for each card type of the API. */
export function ReplyCard({ card, location }: ReplyCardProps): ReactElement {
  switch (card.type) {
    case 'saved':
      return <SavedEntryCard card={card} location={location} />;
    case 'needs_confirmation':
      return <DraftEntryCard card={card} location={location} />;
    case 'facts':
      return <RememberedFactsCard card={card} />;
  }
}
