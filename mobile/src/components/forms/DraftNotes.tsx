import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DraftStatus } from '../../hooks/useDraftText';
import { layout } from '../../theme/layout';
import { SPACE } from '../../theme/tokens';
import { Button } from '../basics/Button';
import { Label, Problem } from '../basics/Label';
import { Card } from '../layout/Card';

const styles = StyleSheet.create({
  aside: { paddingTop: SPACE.md, paddingHorizontal: SPACE.md },
  asideText: { paddingHorizontal: SPACE.xs },
});

/** What goes under a field: why it is not saved, what has been saved meanwhile, and typing that gave way to that. */
export function DraftNotes({ problem, changedTo, revert, setAside }: DraftStatus & { problem?: string }): ReactNode {
  return (
    <>
      {(problem !== undefined || changedTo !== undefined) && (
        <View style={layout.row}>
          <View style={layout.grow}>
            <Problem>{problem}</Problem>
            {changedTo !== undefined && (
              <Label kind="meta" numberOfLines={4} aria-live="polite">
                {changedTo === ''
                  ? 'Emptied while you were editing'
                  : `Changed while you were editing, to “${changedTo}”`}
              </Label>
            )}
          </View>
          {revert && <Button kind="link" label="Revert" onPress={revert} />}
        </View>
      )}
      {setAside?.map(({ text, recover, discard }) => (
        <Card key={text} style={styles.aside}>
          <View style={[layout.tight, styles.asideText]}>
            <Label kind="meta">Before this changed, you had typed</Label>
            <Label numberOfLines={3}>{text}</Label>
          </View>
          <View style={layout.wrap}>
            <Button kind="link" icon="corner-left-up" label="Put it back" onPress={recover} />
            <Button kind="link" icon="x" label="Discard" onPress={discard} />
          </View>
        </Card>
      ))}
    </>
  );
}
