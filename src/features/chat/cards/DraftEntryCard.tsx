import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { type CardLocation, formatCardId } from './cardLocation';
import { EntryCard, InactiveEntryCard } from './EntryCard';
import {
  type ConfirmationCard,
  useConfirmCardMutation,
  useDiscardCardMutation,
  useUnits,
} from '../../../api';
import {
  Button,
  Card,
  ListRow,
  preventQuantityBreaks,
  Row,
  Text,
  useErrorToast,
} from '../../../components';
import { selectEntryById } from '../../../entries';
import { t } from '../../../i18n';
import { joinDetails } from '../../../lib';
import { useAppSelector } from '../../../store/hooks';
import { spacing } from '../../../theme';
import { describeEntry } from '../../logbook';

interface DraftEntryCardProps {
  card: ConfirmationCard;
  location: CardLocation;
}

function DraftActions({ card, location }: DraftEntryCardProps) {
  const navigation = useNavigation();
  const showError = useErrorToast();
  const [confirmCard, confirmation] = useConfirmCardMutation();
  const [discardCard, discarding] = useDiscardCardMutation();
  const buttonProps = {
    size: 'small',
    isDisabled: confirmation.isLoading || discarding.isLoading,
  } as const;

  const confirm = (optionIndex: number) =>
    confirmCard({ ...location, cardChoiceRequest: { optionIndex } })
      .unwrap()
      .catch(showError);
  const discard = () => discardCard(location).unwrap().catch(showError);
  const edit = () =>
    navigation.navigate('EntryEditor', { draft: card.draft, cardId: formatCardId(location) });

  return (
    <Row wrap gap="sm">
      {card.options.map(({ label }, index) => (
        <View key={index} style={[styles.option, card.options.length > 1 && styles.fullWidth]}>
          <Button
            {...buttonProps}
            label={label}
            variant={index === 0 ? 'primary' : 'secondary'}
            onPress={() => confirm(index)}
          />
        </View>
      ))}
      <Row gap="sm" style={styles.grow}>
        <View style={styles.grow}>
          <Button {...buttonProps} label={t('common.edit')} variant="secondary" onPress={edit} />
        </View>
        <View style={styles.grow}>
          <Button
            {...buttonProps}
            label={t('common.discard')}
            variant="secondary"
            onPress={discard}
          />
        </View>
      </Row>
    </Row>
  );
}

/** An entry that needs the user's confirmation before it is saved. */
export function DraftEntryCard({ card, location }: DraftEntryCardProps) {
  const { draft } = card;
  const entry = useAppSelector((state) => selectEntryById(state, draft.id));
  const { icon, title, detail, value, unit } = describeEntry(draft, useUnits());

  // The draft of a correction has the version of the entry that it would replace.
  const isSavedFromEditor = entry && Date.parse(entry.updatedAt) !== Date.parse(draft.updatedAt);
  if (isSavedFromEditor) return <EntryCard entry={entry} />;
  if (card.isDiscarded)
    return <InactiveEntryCard entry={draft} status={t('chat.card.discarded')} />;

  return (
    <Card variant="warning" gap="gap">
      <View style={styles.header}>
        <ListRow
          icon={icon}
          title={t('chat.card.question')}
          subtitle={t('chat.card.notSaved')}
          value={value}
          unit={unit}
        />
        {!card.reason.startsWith(title) && (
          <Text variant="captionStrong">{preventQuantityBreaks(joinDetails(title, detail))}</Text>
        )}
        <Text variant="caption" color="textSecondary">
          {card.reason}
        </Text>
      </View>
      <DraftActions card={card} location={location} />
    </Card>
  );
}

const styles = StyleSheet.create({
  // The row brings its own vertical padding.
  header: { marginTop: -spacing.gap },
  option: { flexGrow: 12, maxWidth: '100%' },
  fullWidth: { width: '100%' },
  grow: { flexGrow: 1 },
});
