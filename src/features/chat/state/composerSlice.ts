import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { LocalFile } from '../../../services/fileStore';

export interface DraftAttachment {
  kind: 'image' | 'video';
  file: LocalFile;
}

interface ComposerState {
  text: string;
  attachment: DraftAttachment | null;
  hasDeclinedConsent: boolean;
}

/** Separate from the thread, so that a keystroke does not rewrite the stored messages. */
export const composerSlice = createSlice({
  name: 'composer',
  initialState: (): ComposerState => ({ text: '', attachment: null, hasDeclinedConsent: false }),
  reducers: {
    draftEdited(state, { payload }: PayloadAction<string>) {
      state.text = payload;
    },
    draftAppended(state, { payload }: PayloadAction<string>) {
      state.text = `${state.text}\n${payload}`.trim();
    },
    attachmentPicked(state, { payload }: PayloadAction<DraftAttachment>) {
      state.attachment = payload;
    },
    attachmentRemoved(state) {
      state.attachment = null;
    },
    draftSubmitted(state) {
      state.text = '';
      state.attachment = null;
    },
    consentDeclined(state) {
      state.hasDeclinedConsent = true;
    },
  },
  selectors: {
    selectDraftAttachment: (state) => state.attachment,
    selectDraftText: (state) => state.text,
    selectHasDeclinedConsent: (state) => state.hasDeclinedConsent,
  },
});

export const {
  attachmentPicked,
  attachmentRemoved,
  consentDeclined,
  draftAppended,
  draftEdited,
  draftSubmitted,
} = composerSlice.actions;
export const { selectDraftAttachment, selectDraftText, selectHasDeclinedConsent } =
  composerSlice.selectors;
