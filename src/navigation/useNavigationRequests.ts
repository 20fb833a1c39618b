import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { navigationHandled, selectNavigationRequest } from './navigationSlice';
import { TABS } from './tabs';
import { useAppDispatch, useAppSelector } from '../store/hooks';

/** Opens the screen of each `navigationRequested` action. */
export function useNavigationRequests(): void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const request = useAppSelector(selectNavigationRequest);

  useEffect(() => {
    if (!request) return;
    const { name, params } = request;
    navigation.dispatch(
      TABS.some((tab) => tab.name === name)
        ? CommonActions.navigate('Tabs', { screen: name, params }, { pop: true })
        : CommonActions.navigate(name, params, { pop: true }),
    );
    dispatch(navigationHandled());
  }, [dispatch, navigation, request]);
}
