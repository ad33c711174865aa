import { aGift, aList } from '@/testing/records';
import { renderApp, tap, typeInto } from '@/testing/renderApp';

const mockRendered = [];
jest.mock('./Labelled', () => {
  const actual = jest.requireActual('./Labelled');
  return {
    ...actual,
    Labelled: (props) => (mockRendered.push(props.label), actual.Labelled(props)),
  };
});

async function renderedByTyping(label) {
  // The first keystroke makes the form dirty, which its screen may want to know.
  await typeInto(label, '1');
  mockRendered.length = 0;
  await typeInto(label, '12');
  return [...new Set(mockRendered)];
}

test.each(['Gift name', 'Price', 'Link', 'Category', 'Notes'])(
  'typing in a gift’s %s re-renders only that field',
  async (label) => {
    const list = aList();
    await renderApp({ lists: [list], gifts: [aGift(list)] });
    await tap(/Aniversário/);
    await tap(/Presente 1/);
    await tap('Edit');
    expect(await renderedByTyping(label)).toEqual([label]);
  },
);

test.each(['List name', 'Pix key', 'City'])(
  'typing in %s re-renders only that field',
  async (label) => {
    await renderApp();
    await tap('Create a list');
    expect(await renderedByTyping(label)).toEqual([label]);
  },
);
