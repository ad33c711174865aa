import { CommonActions, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { repliesIn } from '@/domain/givers/replies/repliesIn';
import { readLinks } from '@/domain/share';
import { useStack } from '../useStack';

const textOf = (route?: { params?: object }) => (route?.params as { text: string }).text;

/**
 * Each reply tapped in a chat opens another review. This one then leaves the stack, so that one
 * Back leaves them all, and hands over its text if any of it is still to be recorded.
 */
export function useOneReview(isFinished: boolean) {
  const stack = useStack();
  const { key, name } = useRoute();
  useEffect(
    () =>
      stack.addListener('blur', () => {
        const state = stack.getState();
        const [own, next] = state.routes.slice(-2);
        if (own?.key !== key || next?.name !== name) return;
        const links = readLinks(textOf(next));
        if (!links.ok || repliesIn(links.value).length === 0) return;
        const text = isFinished ? textOf(next) : `${textOf(own)}\n ${textOf(next)}`;
        const routes = [...state.routes.slice(0, -2), { ...next, params: { text } }];
        stack.dispatch(CommonActions.reset({ ...state, routes, index: routes.length - 1 }));
      }),
    [stack, key, name, isFinished],
  );
}
