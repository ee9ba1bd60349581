import { useCallback, type ReactElement, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { Button } from '../../components/basics/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { TabScreen } from '../../components/layout/Screen';
import { NoLists } from '../../components/lists/ListChooser';
import { ListQuickAdd } from '../../components/lists/ListQuickAdd';
import { RowSlot } from '../../components/lists/RowSlot';
import { SectionHeading } from '../../components/lists/SectionHeading';
import { useLists } from '../../hooks/useLists';
import { useReveal } from '../../hooks/useReveal';
import { useSteadyRows } from '../../hooks/useSteadyRows';
import { useView, useWorkspace } from '../../hooks/useWorkspace';
import { HOLD_ON_SCROLL } from '../../stores/hold';
import type { RowSource } from '../../stores/steady-rows';
import { attemptWithUndo } from '../../stores/toasts';
import { layout, VIRTUALISED } from '../../theme/layout';
import { counted } from '../../utils/wording';
import { ItemRow } from './components/ItemRow';
import { addItemLines, clearBought } from './item-edits';

const HEADINGS = { toBuy: 'To buy', inCart: 'In cart' };
const keyOf = (row: string): string => row;

function idsIn(view: RowSource, listId: string, bought: boolean): string[] {
  return view
    .within('shoppingItem', listId)
    .filter((item) => item.bought === bought)
    .map(({ id }) => id);
}

function buildRows(view: RowSource, listId: string): string[] {
  const [toBuy, inCart] = [idsIn(view, listId, false), idsIn(view, listId, true)];
  if (inCart.length > 0) return [HEADINGS.toBuy].concat(toBuy, HEADINGS.inCart, inCart);
  return toBuy.length > 0 ? [HEADINGS.toBuy].concat(toBuy) : [];
}

function Heading({ listId, bought }: { listId: string; bought: boolean }): ReactNode {
  const workspace = useWorkspace();
  const count = useView((view) =>
    view.within('shoppingItem', listId).reduce((sum, item) => sum + Number(item.bought === bought), 0),
  );
  const clear = (): void => attemptWithUndo(`Cleared ${counted(count, 'item')}`, () => clearBought(workspace, listId));
  if (!bought) return <SectionHeading title={HEADINGS.toBuy} count={count} />;
  return (
    <SectionHeading title={HEADINGS.inCart} count={count} tone="done">
      {count > 0 && <Button kind="link" label="Clear bought" onPress={clear} />}
    </SectionHeading>
  );
}

export function ShoppingScreen(): ReactNode {
  const { chosen } = useLists('shopping');
  const listId = chosen?.id ?? '';
  const { rows, gone, leaving } = useSteadyRows(useCallback((view: RowSource) => buildRows(view, listId), [listId]));
  const { listProps, reveal } = useReveal(rows);

  const renderRow = useCallback(
    ({ item }: { item: string }): ReactElement => (
      <RowSlot isGone={gone.has(item)} isLeaving={leaving.has(item)}>
        {Object.values(HEADINGS).includes(item) ? (
          <Heading listId={listId} bought={item === HEADINGS.inCart} />
        ) : (
          <ItemRow id={item} />
        )}
      </RowSlot>
    ),
    [listId, gone, leaving],
  );

  return (
    <TabScreen footer={<ListQuickAdd kind="shopping" label="Add an item" add={addItemLines} reveal={reveal} />}>
      <FlatList
        {...VIRTUALISED}
        {...HOLD_ON_SCROLL}
        {...listProps}
        key={listId}
        data={rows}
        keyExtractor={keyOf}
        renderItem={renderRow}
        contentContainerStyle={layout.list}
        ListEmptyComponent={
          chosen ? (
            <EmptyState icon="shopping-cart" title="Nothing to buy" hint={`Type below to add to “${chosen.name}”.`} />
          ) : (
            <NoLists kind="shopping" />
          )
        }
      />
    </TabScreen>
  );
}
