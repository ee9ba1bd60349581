import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACE } from '../../theme/tokens';

const styles = StyleSheet.create({ form: { flexGrow: 1, gap: SPACE.md, padding: SPACE.lg } });

export function FormScroll({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.form}>
      {children}
    </ScrollView>
  );
}
