import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent } from 'react';

import type { AppNavigation } from '../navigation/routes';
import type { InputKey } from '../store/unsentInputs';
import { useUnsentInputSelector, useUnsentInputStore } from '../store/useUnsentInput';

import { DiscardGuard } from './DiscardGuard';

/**
 * Asks before the user leaves a screen with unsent input under `keyPrefix`, and then removes that input.
 * The input stays if a session expiry unmounts the screen, or if a screen above it closes both.
 */
export function UnsentInputGuard({ keyPrefix }: { keyPrefix: InputKey }): ReactElement {
  const navigation = useNavigation<AppNavigation>();
  const route = useRoute();
  const isFocused = useIsFocused();
  const { removeInputs } = useUnsentInputStore();
  const isGuarding = useUnsentInputSelector(store => store.hasInputs(keyPrefix)) && isFocused;

  const removeDiscardedInputs = useEffectEvent(() => {
    const isRouteRemoved = !navigation.getState().routes.some(({ key }) => key === route.key);
    if (isRouteRemoved) {
      removeInputs(keyPrefix);
    }
  });
  useEffect(() => (isGuarding ? () => removeDiscardedInputs() : undefined), [isGuarding]);

  return <DiscardGuard hasUnsavedChanges={isGuarding} />;
}
