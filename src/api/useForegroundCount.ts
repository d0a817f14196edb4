import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

/** Increments each time that the app returns to the foreground. */
export function useForegroundCount(): number {
  const [count, setCount] = useState(0);
  useEffect(() => focusManager.subscribe(isFocused => isFocused && setCount(previous => previous + 1)), []);
  return count;
}
