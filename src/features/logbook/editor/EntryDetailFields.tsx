import { useState } from 'react';

import { Button, ListGroup, ListRow, Sheet, TextField } from '../../../components';
import { type Entry, MAX_NOTE_LENGTH } from '../../../entries';
import { t } from '../../../i18n';
import {
  combineDateAndTime,
  formatTime,
  parseLocalDate,
  toLocalDate,
  useToday,
} from '../../../lib';
import { DateTimeRow } from '../../../services/DateTimeRow';
import { formatDayName } from '../summary/formatting';

export type EntryDetails = Pick<Entry, 'occurredAt' | 'localDate' | 'note'>;

interface EntryDetailFieldsProps {
  details: EntryDetails;
  onChange: (details: EntryDetails) => void;
}

/** Keeps the text as it is typed, and reports it trimmed. */
function NoteField({
  initialNote,
  onChange,
}: {
  initialNote: string;
  onChange: (note: string) => void;
}) {
  const [note, setNote] = useState(initialNote);

  return (
    <TextField
      label={t('logbook.editor.notePlaceholder')}
      isLabelHidden
      value={note}
      onChangeText={(text) => {
        setNote(text);
        onChange(text.trim());
      }}
      maxLength={MAX_NOTE_LENGTH}
      multiline
      autoFocus
    />
  );
}

/** The date, time and note that every kind of entry has. */
export function EntryDetailFields({ details, onChange }: EntryDetailFieldsProps) {
  const today = useToday();
  const [openSheet, setOpenSheet] = useState<'when' | 'note' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const sheetProps = {
    onClose: closeSheet,
    footer: <Button label={t('common.done')} onPress={closeSheet} />,
  };
  const occurredAt = new Date(details.occurredAt);

  function changeOccurredAt(localDate: string, time: Date) {
    onChange({
      ...details,
      localDate,
      occurredAt: combineDateAndTime(localDate, time).toISOString(),
    });
  }

  return (
    <>
      <ListGroup>
        <ListRow
          variant="menu"
          icon="calendar-outline"
          title={t('logbook.editor.when')}
          detail={`${formatDayName(details.localDate, today)}, ${formatTime(occurredAt)}`}
          hasChevron
          onPress={() => setOpenSheet('when')}
        />
        <ListRow
          variant="menu"
          icon="document-text-outline"
          title={t('logbook.editor.note')}
          detail={details.note || t('logbook.editor.notePlaceholder')}
          hasChevron
          onPress={() => setOpenSheet('note')}
        />
      </ListGroup>

      <Sheet {...sheetProps} isVisible={openSheet === 'when'} title={t('logbook.editor.when')}>
        <ListGroup>
          <DateTimeRow
            mode="date"
            icon="calendar-outline"
            label={t('logbook.editor.date')}
            value={parseLocalDate(details.localDate)}
            maximumDate={parseLocalDate(today)}
            onChange={(date) => changeOccurredAt(toLocalDate(date), occurredAt)}
          />
          <DateTimeRow
            mode="time"
            icon="time-outline"
            label={t('logbook.editor.time')}
            value={occurredAt}
            onChange={(time) => changeOccurredAt(details.localDate, time)}
          />
        </ListGroup>
      </Sheet>

      <Sheet {...sheetProps} isVisible={openSheet === 'note'} title={t('logbook.editor.note')}>
        <NoteField initialNote={details.note} onChange={(note) => onChange({ ...details, note })} />
      </Sheet>
    </>
  );
}
