import type { ReactNode } from 'react';
import { Image, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import mark from '../../../assets/splash.png';
import { Label } from '../../components/basics/Label';
import { layout } from '../../theme/layout';
import { SIZE, SPACE } from '../../theme/tokens';
import { SignInButton } from './components/SignInButton';

const styles = StyleSheet.create({
  page: { flexGrow: 1, gap: SPACE.md, padding: SPACE.xl },
  hero: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.md },
  mark: { width: SIZE.field * 2, height: SIZE.field * 2 },
});

export function SignInScreen(): ReactNode {
  return (
    <SafeAreaView style={layout.fill}>
      <ScrollView contentContainerStyle={styles.page}>
        <View style={styles.hero}>
          <Image source={mark} style={styles.mark} aria-hidden />
          <Label kind="display" role="heading" style={layout.centered}>
            Couples Household
          </Label>
          <Label tone="muted" style={layout.centered}>
            Tasks, shopping, spending, wishes and dates, on both your phones at once.
          </Label>
        </View>
        <SignInButton />
      </ScrollView>
    </SafeAreaView>
  );
}
