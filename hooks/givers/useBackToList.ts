import { useStack } from '../useStack';

/** Goes back to a list, or opens it in this screen's place if it is not underneath. */
export function useBackToList() {
  const stack = useStack();
  return (listId: string) => {
    if (!stack.isFocused()) return;
    const nearest = stack
      .getState()
      .routes.filter(({ name }) => name === 'ListDetail')
      .at(-1);
    const isUnderneath = (nearest?.params as { listId: string } | undefined)?.listId === listId;
    if (isUnderneath) stack.popTo('ListDetail', { listId });
    else stack.replace('ListDetail', { listId });
  };
}
