import {
  AccessibilityInfo,
  type GestureResponderEvent,
  type PressableProps,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

// What a phone does by itself and a browser has to be told. The work is in the web twin.

export function usePressQuirks(_props: PressableProps): Partial<PressableProps> {
  return {};
}

/** Return submits a multi-line field and keeps the cursor. */
export function useSubmitOnReturn(submit: () => void): TextInputProps {
  return { submitBehavior: 'submit', onSubmitEditing: submit };
}

export const GROWING_INPUT_STYLE: ViewStyle = {};

export function isFromPointer(_event: GestureResponderEvent): boolean {
  return true;
}

export const DRAG_HANDLE_STYLE: ViewStyle = {};

function atOnce(start: () => void): () => void {
  start();
  return () => undefined;
}

/** `whenMeasured` returns a function that cancels. */
export function useMeasuredRows(): { style?: ViewStyle; whenMeasured: typeof atOnce } {
  return { whenMeasured: atOnce };
}

export function announce(text: string): void {
  AccessibilityInfo.announceForAccessibility(text);
}
