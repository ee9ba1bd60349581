import { useState, type ReactNode } from 'react';
import { FlatList, KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMotion } from '../../services/motion';
import { closeDialog, useDialog, type Choice, type Confirmation, type Menu } from '../../stores/dialogs';
import { layout, VIRTUALISED } from '../../theme/layout';
import { themedStyles } from '../../theme/theme';
import { RADIUS, SIZE, SPACE } from '../../theme/tokens';
import { Button } from '../basics/Button';
import { Icon } from '../basics/Icon';
import { Label } from '../basics/Label';
import { Touchable } from '../basics/Touchable';
import { MomentChooser } from '../dates/MomentChooser';
import { Input } from '../forms/Field';

const SEARCHABLE_FROM = 12;

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    width: '100%',
    maxWidth: SIZE.column,
    maxHeight: '85%',
    alignSelf: 'center',
    gap: SPACE.md,
    padding: SPACE.lg,
    paddingTop: SPACE.xl,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.page,
  },
  choice: { minHeight: SIZE.field, gap: SPACE.md, paddingVertical: SPACE.xs },
}));

function closeThen(action: () => void): () => void {
  return () => {
    closeDialog();
    action();
  };
}

function ChoiceRow({ label, detail, icon, isChosen, isDanger, onPress }: Choice): ReactNode {
  return (
    <Touchable onPress={closeThen(onPress)} style={[layout.row, useStyles().choice]}>
      {icon && <Icon name={icon} tone={isDanger ? 'danger' : 'muted'} />}
      <View style={layout.grow}>
        <Label tone={isDanger ? 'danger' : 'ink'} numberOfLines={2}>
          {label}
        </Label>
        {detail ? <Label kind="meta">{detail}</Label> : null}
      </View>
      {isChosen && <Icon name="check" tone="done" label="Chosen" />}
    </Touchable>
  );
}

function MenuBody({ choices }: Menu): ReactNode {
  const [search, setSearch] = useState('');
  const wanted = search.trim().toLowerCase();
  return (
    <>
      {choices.length >= SEARCHABLE_FROM && (
        <Input label="Search" placeholder="Search" value={search} onChangeText={setSearch} />
      )}
      <FlatList
        {...VIRTUALISED}
        data={choices.filter(({ label }) => label.toLowerCase().includes(wanted))}
        renderItem={({ item }) => <ChoiceRow {...item} />}
        ListEmptyComponent={<Label tone="muted">Nothing to choose from.</Label>}
      />
      <Button kind="plain" label="Cancel" onPress={closeDialog} />
    </>
  );
}

function ConfirmationBody({ message, action, cancel = 'Cancel', isSafe, onConfirm }: Confirmation): ReactNode {
  return (
    <ScrollView contentContainerStyle={layout.stack}>
      {message ? <Label tone="muted">{message}</Label> : null}
      <Button kind={isSafe ? 'main' : 'danger'} label={action} onPress={closeThen(onConfirm)} />
      <Button kind="plain" label={cancel} onPress={closeDialog} />
    </ScrollView>
  );
}

export function DialogSheet(): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const dialog = useDialog((state) => state.dialog);
  const { isReduced } = useMotion();
  if (!dialog) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isReduced ? 'none' : 'fade'}
      aria-label={dialog.title}
      onRequestClose={closeDialog}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Touchable
          role="none"
          accessible={false}
          aria-hidden
          tabIndex={-1}
          onPress={closeDialog}
          style={StyleSheet.absoluteFill}
        />
        <View style={[styles.sheet, { paddingBottom: SPACE.lg + bottom }]}>
          <Label kind="title" role="heading" numberOfLines={3}>
            {dialog.title}
          </Label>
          {'choices' in dialog && <MenuBody key={dialog.title} {...dialog} />}
          {'onConfirm' in dialog && <ConfirmationBody {...dialog} />}
          {'mode' in dialog && <MomentChooser key={dialog.title} {...dialog} />}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
