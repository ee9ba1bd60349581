import { setStringAsync } from 'expo-clipboard';
import { showToast } from './toasts';

export async function copyText(text: string, what: string): Promise<void> {
  showToast((await setStringAsync(text)) ? `${what} copied` : 'Could not copy. Select the text instead.');
}
