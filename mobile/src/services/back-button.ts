import { BackHandler } from 'react-native';

/** Gives Android's Back to `onBack` instead of the navigator. Returns a function that stops. */
export function takeOverBackButton(onBack: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    onBack();
    return true;
  });
  return () => subscription.remove();
}
