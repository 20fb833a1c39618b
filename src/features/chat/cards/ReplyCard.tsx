import type { ReactElement } from 'react';

import type { CardLocation } from './cardLocation';
import { DraftEntryCard } from './DraftEntryCard';
import { RememberedFactsCard } from './RememberedFactsCard';
import { SavedEntryCard } from './SavedEntryCard';
import type { MessageCard } from '../../../api';
import { ChartCard, DashboardCard, EvidenceCard, GoalCard } from '../../progress';
import { ReminderReplyCard } from '../../reminders';
import { WorkoutPlanCard } from '../../training';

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
    case 'chart':
      return <ChartCard card={card} />;
    case 'evidence':
      return <EvidenceCard card={card} />;
    case 'dashboard':
      return <DashboardCard card={card} />;
    case 'goal':
      return <GoalCard card={card} />;
    case 'reminder':
      return <ReminderReplyCard card={card} />;
    case 'workout_plan':
      return <WorkoutPlanCard card={card} />;
  }
}
