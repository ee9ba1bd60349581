import { nameOf, rulesOf, WRITABLE_ENTITIES } from '@couples/domain';
import type { ReactNode } from 'react';
import { SectionList } from 'react-native';
import { Button } from '../../components/basics/Button';
import { Label } from '../../components/basics/Label';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ListCard } from '../../components/layout/Card';
import { StackScreen } from '../../components/layout/Screen';
import { SectionHeading } from '../../components/lists/SectionHeading';
import { useRecoveryOffer, useView, useWorkspace } from '../../hooks/useWorkspace';
import type { ScreenProps } from '../../navigation/routes';
import { formatInstant } from '../../services/region';
import { confirm } from '../../stores/dialogs';
import type { LostRecord } from '../../sync/recovery/lost-records';
import type { Offer } from '../../sync/recovery/recovery';
import { layout, VIRTUALISED } from '../../theme/layout';

const WORDS = {
  wentBack: {
    intro:
      'The server went back to a backup. Putting these back undoes nothing that was done since, and shares nothing that is private there.',
    ready: 'Newer on this phone',
    left: 'Left for your partner’s phone',
    action: 'Put them back',
  },
  newServer: {
    intro:
      'These are from your old household. Private lists stay private, and nothing comes twice if your partner does this too.',
    ready: 'On this phone',
    left: 'Cannot be brought over',
    action: 'Bring them over',
  },
};

function LostRow({ lost: { id, at, copy } }: { lost: LostRecord }): ReactNode {
  const onServer = useView((view) => WRITABLE_ENTITIES.map((entity) => view.get(entity, id)).find(Boolean));
  const record = copy ?? (onServer && { entity: onServer.entity, fields: onServer });
  if (!record) return null;
  const whenKept = onServer ? ({ icon: 'edit-3', word: 'Changed' } as const) : ({ icon: 'plus', word: 'New' } as const);
  const { icon, word } = copy ? whenKept : ({ icon: 'trash-2', word: 'Deleted' } as const);
  return (
    <ListCard
      icon={icon}
      title={nameOf(record)}
      detail={`${word} ${rulesOf(record.entity).label} · ${formatInstant(at)}`}
    />
  );
}

function LostList({ offer: { cause, ready, left } }: { offer: Offer }): ReactNode {
  const words = WORDS[cause];
  const sections = [
    { title: words.ready, data: ready.map(({ lost }) => lost) },
    { title: words.left, data: left },
  ];
  return (
    <SectionList
      {...VIRTUALISED}
      contentContainerStyle={layout.list}
      sections={sections.filter(({ data }) => data.length > 0)}
      stickySectionHeadersEnabled={false}
      renderSectionHeader={({ section }) => <SectionHeading title={section.title} count={section.data.length} />}
      renderItem={({ item }) => <LostRow lost={item} />}
      ListHeaderComponent={ready.length > 0 ? <Label tone="muted">{words.intro}</Label> : null}
    />
  );
}

export function RecoveryScreen({ navigation }: ScreenProps<'Recovery'>): ReactNode {
  const { recovery } = useWorkspace();
  const offer = useRecoveryOffer();

  function askToLetGo(): void {
    confirm({
      title: 'Let them go?',
      message: 'This phone will forget them, and it may have the only copy.',
      action: 'Let them go',
      onConfirm() {
        recovery.dismiss();
        navigation.goBack();
      },
    });
  }

  const buttons = offer && (
    <>
      {offer.ready.length > 0 && <Button label={WORDS[offer.cause].action} onPress={() => recovery.accept()} />}
      <Button kind="plain" label="Let them go" onPress={askToLetGo} />
    </>
  );
  return (
    <StackScreen title="Missing on the server" showsSync={false} footer={buttons}>
      {offer ? (
        <LostList offer={offer} />
      ) : (
        <EmptyState
          icon="check"
          title="Nothing is missing"
          hint="All that this phone had is in your household again."
        />
      )}
    </StackScreen>
  );
}
