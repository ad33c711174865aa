import { aGift, aList } from '@/testing/records';
import { storeWith } from '@/testing/store';
import { remove } from './commit';
import { editGift } from './gifts';

test('a form opened earlier saves only what it changed, and revives no deleted gift', async () => {
  const list = aList();
  const opened = aGift(list, { name: 'Rede', price: 100, store: 'Havan' });
  const store = await storeWith({ lists: [list], gifts: [opened] });
  const fields = { name: 'Rede', price: 100, store: 'Havan', priority: opened.priority };

  store.dispatch(editGift(opened, { ...fields, price: 200 }));
  store.dispatch(editGift(opened, { ...fields, name: 'Rede azul', store: undefined }));
  expect(store.getState().records.gifts[opened.id]).toEqual({
    ...opened,
    name: 'Rede azul',
    price: 200,
    store: undefined,
  });

  store.dispatch(remove('gifts', opened.id));
  expect(store.dispatch(editGift(opened, fields)).reason).toBe('missing');
});
