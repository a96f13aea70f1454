import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import type { Stores } from '@/stores/stores';
import type { ValueStore } from '@/stores/valueStore';
import { useApplication } from './useApplication';

type StoreValues = { [Name in keyof Stores]: ReturnType<Stores[Name]['getValue']> };
type ValueStores = { [Name in keyof Stores]: ValueStore<StoreValues[Name]> };

function useValueStore<Name extends keyof Stores>(name: Name): ValueStore<StoreValues[Name]> {
  const stores: ValueStores = useApplication().stores;
  return stores[name];
}

/** Renders again only when the result of `select` changes identity. */
export function useStoreSelector<Name extends keyof Stores, Selection>(
  name: Name,
  select: (value: StoreValues[Name]) => Selection,
): Selection {
  return useStore(useValueStore(name).state, state => select(state.value));
}

export function useStoreValue<Name extends keyof Stores>(name: Name): StoreValues[Name] {
  return useStoreSelector(name, value => value);
}

/**
 * Ignores changes while the screen is covered, so that logging a set renders no hidden screen. On
 * focus it renders again only if the value has changed.
 */
export function useFocusedStoreValue<Name extends keyof Stores>(name: Name): StoreValues[Name] {
  const { state } = useValueStore(name);
  const navigation = useNavigation();
  const subscribe = useCallback(
    (checkValue: () => void) => {
      const unsubscribeFromFocus = navigation.addListener('focus', checkValue);
      const unsubscribeFromStore = state.subscribe(() => {
        if (navigation.isFocused()) checkValue();
      });
      return () => {
        unsubscribeFromFocus();
        unsubscribeFromStore();
      };
    },
    [navigation, state],
  );
  return useSyncExternalStore(subscribe, () => state.getState().value);
}
