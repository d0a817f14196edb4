import { type RefObject, useContext, useImperativeHandle, useRef } from 'react';
import { useController } from 'react-hook-form';
import type { TextInput, View } from 'react-native';

import { useAdapters } from '../../platform/AdaptersContext';
import { ScrollToViewContext } from '../ScrollArea';

import type { FormData, FormPath } from './useConfiguredForm';

export interface FormControl {
  value: string;
  errorCode: string | undefined;
  /** The view that is scrolled to when this is the first invalid control. */
  frameRef: RefObject<View | null>;
  /** The text input to focus then. Without one, the screen reader's focus moves to the frame. */
  inputRef: RefObject<TextInput | null>;
  onChange(value: string): void;
}

/** Subscribes one control to its value and its error, so that a keystroke renders only that control. */
export function useFormControl(path: FormPath): FormControl {
  const { field, fieldState } = useController<FormData>({ name: path });
  const { screenReader } = useAdapters();
  const scrollToView = useContext(ScrollToViewContext);
  const frameRef = useRef<View>(null);
  const inputRef = useRef<TextInput>(null);

  useImperativeHandle(field.ref, () => ({
    focus() {
      if (inputRef.current) {
        inputRef.current.focus();
      } else if (frameRef.current) {
        screenReader.focusView(frameRef.current);
      }
      if (frameRef.current) {
        scrollToView?.(frameRef.current);
      }
    },
  }));

  return {
    value: typeof field.value === 'string' ? field.value : '',
    errorCode: fieldState.error?.type,
    frameRef,
    inputRef,
    onChange: field.onChange,
  };
}
