import { Keyboard } from 'react-native';
import { create } from 'zustand';
import type { IconName } from '../theme/icons';

export interface Choice {
  label: string;
  detail?: string;
  icon?: IconName;
  isChosen?: boolean;
  isDanger?: boolean;
  onPress: () => void;
}

export interface Menu {
  title: string;
  choices: Choice[];
}

export interface Confirmation {
  title: string;
  message?: string;
  action: string;
  cancel?: string;
  isSafe?: boolean;
  onConfirm: () => void;
}

/** One sheet serves all, since iOS cannot present a modal while another is closing. */
export const useDialog = create<{ dialog?: Menu | Confirmation }>(() => ({}));

function open(dialog: Menu | Confirmation): void {
  Keyboard.dismiss();
  useDialog.setState({ dialog });
}

export function showMenu(title: string, choices: (Choice | false | undefined)[]): void {
  open({ title, choices: choices.filter((choice) => !!choice) });
}

export function confirm(confirmation: Confirmation): void {
  open(confirmation);
}

export function closeDialog(): void {
  useDialog.setState({ dialog: undefined });
}
