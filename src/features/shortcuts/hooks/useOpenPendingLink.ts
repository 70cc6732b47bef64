import { CommonActions, StackActions } from '@react-navigation/native';
import { useEffect } from 'react';

import type { LinkDestination } from '../../../navigation/deepLinks';
import { navigationRef } from '../../../navigation/navigationRef';
import { openQuickAdd } from '../../quickAdd/quickAddStore';
import { usePendingLink } from '../pendingLink';

function openDestination(destination: LinkDestination): void {
  if ('quickAdd' in destination) return openQuickAdd(destination.quickAdd);
  const [name, params] = destination.route;
  if (name === 'Tabs') return navigationRef.dispatch(StackActions.popTo(name, params));
  // `navigate` would replace the parameters of an open screen of the same name, such as a form in mid-edit.
  navigationRef.dispatch(params ? StackActions.push(name, params) : CommonActions.navigate(name));
}

export function useOpenPendingLink(isLocked: boolean): void {
  const destination = usePendingLink((state) => state.destination);

  useEffect(() => {
    if (!destination || isLocked) return;
    usePendingLink.setState({ destination: undefined });
    openDestination(destination);
  }, [destination, isLocked]);
}
