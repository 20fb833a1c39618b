import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useGetCapabilitiesQuery, useIsOnline, useProfile } from '../../../api';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { consentDeclined, selectHasDeclinedConsent } from '../state/composerSlice';

type LlmRole = 'flash' | 'vision' | 'transcription';

/** Resolves to whether the model with `role` will be used, after asking the user if necessary. */
export type RequestConsent = (role: LlmRole) => Promise<boolean>;

interface LlmConsent {
  requestConsent: RequestConsent;
  isAsking: boolean;
  answerRequest: (hasAgreed: boolean) => void;
}

export function useLlmConsent(): LlmConsent {
  const dispatch = useAppDispatch();
  const capabilities = useGetCapabilitiesQuery().data;
  const hasAgreed = useProfile()?.llmConsent ?? false;
  const hasDeclined = useAppSelector(selectHasDeclinedConsent);
  const isOnline = useIsOnline();
  const [request, setRequest] = useState<{ resolve: (hasAgreed: boolean) => void }>();

  async function requestConsent(role: LlmRole): Promise<boolean> {
    if (!capabilities?.[role]) return false;
    if (hasAgreed) return true;
    // Text and voice work well without a model, so one refusal settles them.
    if (!isOnline || (hasDeclined && role !== 'vision')) return false;
    Keyboard.dismiss();
    return new Promise((resolve) => setRequest({ resolve }));
  }

  function answerRequest(isAllowed: boolean): void {
    if (!isAllowed) dispatch(consentDeclined());
    request?.resolve(isAllowed);
    setRequest(undefined);
  }

  return { requestConsent, isAsking: request !== undefined, answerRequest };
}
