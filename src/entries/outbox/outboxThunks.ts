import type { UnknownAction } from '@reduxjs/toolkit';

import type { OutboxMessage } from './outboxItems';
import {
  barcodeLookupQueued,
  entriesSaved,
  entryWriteDiscarded,
  messageQueued,
  selectEntryWrite,
} from './outboxSlice';
import { createId } from '../../lib';
import type { AppThunk } from '../../store/hooks';
import { buildEntryFields, type Entry } from '../entry';
import { selectEntryById, selectEntryOrTombstone } from '../entrySelectors';

type MessageDraft = Pick<OutboxMessage, 'text'> &
  Partial<Pick<OutboxMessage, 'attachments' | 'source'>>;

/**
 * Resolves once `action` is stored. With the storage full, the item still syncs from memory and
 * `selectIsStorageFull` is true.
 */
function enqueue(action: UnknownAction): AppThunk<Promise<void>> {
  return (dispatch, _getState, { persistor }) => {
    dispatch(action);
    return persistor.flush();
  };
}

/** An edit must win over the version that it replaces, even when this phone's clock is behind. */
function getNextUpdatedAt(previous: Entry | undefined): string {
  const earliestMs = previous ? Date.parse(previous.updatedAt) + 1 : 0;
  return new Date(Math.max(Date.now(), earliestMs)).toISOString();
}

/** Creates or replaces `entries`. Their `updatedAt` is set here. */
export function saveEntries(entries: readonly Entry[]): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const versions = entries.map((entry) => ({
      ...entry,
      updatedAt: getNextUpdatedAt(selectEntryOrTombstone(getState(), entry.id)),
    }));
    return dispatch(enqueue(entriesSaved(versions)));
  };
}

/** Soft-deletes an entry. Saving the entry again restores it. */
export function deleteEntry(id: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    // A deletion carries the entry's payload, so a rejected payload would be rejected again.
    if (selectEntryWrite(getState(), id)?.rejectionMessage) dispatch(entryWriteDiscarded(id));
    const entry = selectEntryById(getState(), id);
    await dispatch(saveEntries(entry ? [{ ...entry, deleted: true }] : []));
  };
}

export function queueMessage({
  text,
  attachments = [],
  source = 'chat',
}: MessageDraft): AppThunk<Promise<void>> {
  const createdAt = new Date().toISOString();
  return enqueue(
    messageQueued({ id: createId(), text, createdAt, source, attachments, uploadedFileIds: [] }),
  );
}

export function queueBarcodeLookup(barcode: string): AppThunk<Promise<void>> {
  const { id, occurredAt, localDate } = buildEntryFields('barcode');
  return enqueue(barcodeLookupQueued({ id, barcode, occurredAt, localDate, status: 'queued' }));
}
