import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { closeDialog, type MomentQuestion } from '../../stores/dialogs';
import { attempt } from '../../stores/toasts';
import { layout } from '../../theme/layout';
import { Button } from '../basics/Button';
import { DatePanel } from './DatePanel';
import { TimePanel } from './TimePanel';

const USUAL_TIME = '09:00';

const styles = StyleSheet.create({ button: { flexGrow: 1 } });

/** What the sheet holds for `showMomentChooser`. A day is chosen by tapping it, and a time with Set time. */
export function MomentChooser({ mode, value, suggestion, onChoose, onClear }: MomentQuestion): ReactNode {
  const [time, setTime] = useState(value ?? suggestion ?? USUAL_TIME);

  function choose(chosen: string): void {
    closeDialog();
    attempt(() => onChoose(chosen));
  }

  function clear(): void {
    closeDialog();
    if (onClear) attempt(onClear);
  }

  return (
    <>
      <ScrollView contentContainerStyle={layout.stack}>
        {mode === 'date' ? (
          <DatePanel chosen={value} suggestion={suggestion} onChoose={choose} />
        ) : (
          <TimePanel time={time} onChange={setTime} />
        )}
      </ScrollView>
      <View style={layout.wrap}>
        <Button kind="plain" label="Cancel" onPress={closeDialog} style={styles.button} />
        {onClear && <Button kind="plain" label="None" onPress={clear} style={styles.button} />}
        {mode === 'time' && <Button label="Set time" onPress={() => choose(time)} style={styles.button} />}
      </View>
    </>
  );
}
