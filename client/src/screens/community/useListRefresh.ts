import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { useAppStateChange } from '../../hooks/useAppStateChange';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useAppDispatch } from '../../store/hooks';
import { fetchCommunityList } from '../../store/thunks/community';

interface ListRefresh {
  /** The last request failed, and the owner has not asked for another. */
  hasFailed: boolean;
  /** The owner asked for the request that is in flight. Automatic requests show no indicator. */
  isRefreshing: boolean;
  refreshList: () => void;
}

/** Fetches the Community list whenever its tab comes into view, unless `isEnabled` is false. */
export function useListRefresh(isEnabled: boolean): ListRefresh {
  const dispatch = useAppDispatch();
  const isVisible = useIsFocused() && isEnabled;
  const [hasFailed, setHasFailed] = useState(false);
  const [isRefreshing, setIsRefreshing] = useState(false);

  const [fetchList] = useExclusiveAction(async () => {
    const isFetched = await dispatch(fetchCommunityList());
    setHasFailed(!isFetched);
    setIsRefreshing(false);
  });

  function refreshList(): void {
    setHasFailed(false);
    setIsRefreshing(true);
    void fetchList();
  }

  const fetchOnFocus = useEffectEvent(fetchList);
  useEffect(() => {
    if (isVisible) void fetchOnFocus();
  }, [isVisible]);

  useAppStateChange((isActive) => {
    if (isActive && isVisible) void fetchList();
  });

  return { hasFailed, isRefreshing, refreshList };
}
