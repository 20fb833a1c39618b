import { useNavigation } from '@react-navigation/native';

import { type FactsCard, useListUserFactsQuery } from '../../../api';
import { ListGroup } from '../../../components';
import { UserFactRow } from '../facts/UserFactRow';

/** Shows the card's facts as they are now, without those that the user has since deleted. */
export function RememberedFactsCard({ card }: { card: FactsCard }) {
  const navigation = useNavigation();
  const facts = useListUserFactsQuery().data?.results.filter(({ id }) => card.factIds.includes(id));
  if (!facts?.length) return null;

  return (
    <ListGroup>
      {facts.map((fact) => (
        <UserFactRow key={fact.id} fact={fact} onPress={() => navigation.navigate('UserFacts')} />
      ))}
    </ListGroup>
  );
}
