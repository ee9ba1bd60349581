import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RadioPill } from '../../../components/forms/RadioPill';
import { usePreferences, type TaskView } from '../../../services/preferences';
import { layout } from '../../../theme/layout';
import { themedStyles } from '../../../theme/theme';
import { SPACE } from '../../../theme/tokens';

const VIEWS: [TaskView, string][] = [
  ['all', 'All'],
  ['mine', 'Mine'],
  ['today', 'Today'],
];

const useStyles = themedStyles((colors) => ({
  row: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs / 2, borderBottomWidth: 1, borderColor: colors.line },
}));

export function ViewChooser(): ReactNode {
  const styles = useStyles();
  const chosen = usePreferences(({ taskView }) => taskView);
  return (
    <View role="radiogroup" aria-label="View" style={[layout.wrap, styles.row]}>
      {VIEWS.map(([taskView, label]) => (
        <RadioPill
          key={taskView}
          label={label}
          isChosen={taskView === chosen}
          onChoose={() => usePreferences.setState({ taskView })}
        />
      ))}
    </View>
  );
}
