import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

import type { LayoutDirection } from '../device';

const PENDING_DIRECTION_KEY = 'pendingLayoutDirection';

export const layoutDirection: LayoutDirection = {
  async apply(direction) {
    const isRightToLeft = direction === 'rtl';
    I18nManager.allowRTL(isRightToLeft);
    I18nManager.forceRTL(isRightToLeft);
    if (I18nManager.isRTL === isRightToLeft) return AsyncStorage.removeItem(PENDING_DIRECTION_KEY);
    // If one reload did not change the direction, another would start an endless loop.
    if ((await AsyncStorage.getItem(PENDING_DIRECTION_KEY)) === direction) return;
    await AsyncStorage.setItem(PENDING_DIRECTION_KEY, direction);
    await reloadAppAsync('The layout direction changed.');
  },
};
