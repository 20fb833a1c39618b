import { type NavigationProp, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';

import type { AppRoutes, ScreenProps } from '../../../navigation/types';
import { useAppDispatch } from '../../../store/hooks';
import { draftAppended } from '../state/composerSlice';

/** Puts a link's text in the composer. Any app can open a link, so only the user sends it. */
export function useLinkedDraft(): void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation<NavigationProp<AppRoutes, 'Coach'>>();
  const draft = useRoute<ScreenProps<'Coach'>['route']>().params?.draft;

  useEffect(() => {
    if (!draft) return;
    dispatch(draftAppended(draft));
    navigation.setParams({ draft: undefined });
  }, [dispatch, draft, navigation]);
}
