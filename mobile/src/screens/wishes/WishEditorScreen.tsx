import { LIMITS, parseOrRefuse, toPlainDigits, wishFields } from '@couples/domain';
import type { ReactNode } from 'react';
import { Button } from '../../components/basics/Button';
import { Label } from '../../components/basics/Label';
import { Field } from '../../components/forms/Field';
import { FormScroll } from '../../components/layout/FormScroll';
import { StackScreen } from '../../components/layout/Screen';
import { useForm } from '../../hooks/useForm';
import { useRecordForm } from '../../hooks/useRecordForm';
import type { ScreenProps } from '../../navigation/routes';

export function WishEditorScreen({ route }: ScreenProps<'WishEditor'>): ReactNode {
  const { opened, ...record } = useRecordForm('wish', route.params.id);
  const form = useForm({ title: opened?.title ?? '', note: opened?.note ?? '', points: String(opened?.points ?? 10) });

  function save(): void {
    const { title, note, points } = form.values;
    const fields = form.read({
      title: () => parseOrRefuse(wishFields.shape.title, title),
      note: () => parseOrRefuse(wishFields.shape.note, note),
      points: () => parseOrRefuse(wishFields.shape.points, Number(toPlainDigits(points)) || 0),
    });
    if (fields && record.save(fields)) form.close();
  }

  return (
    <StackScreen title={opened ? 'Edit wish' : 'New wish'} footer={<Button label="Save wish" onPress={save} />}>
      <FormScroll>
        <Field label="Title" autoFocus={!opened} {...form.bind('title')} />
        <Field label="Note (optional)" multiline {...form.bind('note')} />
        {opened && opened.status !== 'open' ? (
          <Label kind="meta">{`Its ${opened.points} points cannot change while it is claimed.`}</Label>
        ) : (
          <Field
            label={`Points (1 to ${LIMITS.wishPoints})`}
            inputMode="numeric"
            selectTextOnFocus
            {...form.bind('points')}
          />
        )}
      </FormScroll>
    </StackScreen>
  );
}
