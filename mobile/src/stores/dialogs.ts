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

export interface MomentQuestion {
  title: string;
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`. */
  value: string | null;
  /** Where the chooser opens when there is no value. */
  suggestion?: string;
  /** Runs once the sheet has closed. A Refusal that it throws shows as a toast. */
  onChoose: (value: string) => void;
  /** Offers None. */
  onClear?: () => void;
}

export type Dialog = Menu | Confirmation | MomentQuestion;

/** One sheet serves all, since iOS cannot present a modal while another is closing. */
export const useDialog = create<{ dialog?: Dialog }>(() => ({}));

function open(dialog: Dialog): void {
  Keyboard.dismiss();
  useDialog.setState({ dialog });
}

export function showMenu(title: string, choices: (Choice | false | undefined)[]): void {
  open({ title, choices: choices.filter((choice) => !!choice) });
}

export function confirm(confirmation: Confirmation): void {
  open(confirmation);
}

export function showMomentChooser(question: MomentQuestion): void {
  open(question);
}

export function closeDialog(): void {
  useDialog.setState({ dialog: undefined });
}
