import type { ApiFailure } from '../../api';
import type { LocalDate } from '../../lib';
import type { LocalFile } from '../../services/fileStore';
import type { Entry } from '../entry';

export interface EntryWrite {
  entry: Entry;
  /** Why the server refused this version. It is not sent again until it is edited. */
  rejectionMessage?: string;
}

export interface MessageAttachment {
  kind: 'image' | 'audio' | 'video';
  /** `file.id` is also the attachment's ID on the server. */
  file: LocalFile;
}

export interface OutboxMessage {
  id: string;
  text: string;
  createdAt: string;
  source: 'chat' | 'voice';
  attachments: MessageAttachment[];
  uploadedFileIds: string[];
  /** Why the server refused the message. It is not sent again until it is retried. */
  failure?: ApiFailure;
}

export interface BarcodeLookup {
  /** Also the ID of the meal that the lookup creates, so a repeated lookup creates one meal. */
  id: string;
  barcode: string;
  occurredAt: string;
  localDate: LocalDate;
  status: 'queued' | 'notFound';
}
