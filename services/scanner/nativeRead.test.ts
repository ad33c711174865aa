import { identify } from '@/domain/scanner/identify';
import { toRead } from './nativeRead';

const UPC = '036000291452';
const EAN = '7891000315507';

test.each([
  ['iOS, UPC-A', { type: 'ean13', data: UPC }, UPC],
  ['Android, UPC-A', { type: 'upc_a', data: UPC, raw: UPC }, UPC],
  ['Android, no raw value', { type: 'ean13', data: EAN, raw: 'null' }, EAN],
  ['Android, no display value', { type: 'ean13', data: 'null', raw: EAN }, EAN],
  ['Android, GS1-128', { type: 'code128', data: 'AB1', raw: `]C110AB1\u001d010${EAN}` }, EAN],
  ['Android gallery, EAN-13', { type: 32, data: EAN, raw: null }, EAN],
  ['Android gallery, UPC-E', { type: 1024, data: '01234565' }, '012345000065'],
  ['Android gallery, EAN-8', { type: 64, data: '78912342' }, '78912342'],
  ['Android gallery, ITF-14', { type: 128, data: '17891000315504' }, '17891000315504'],
  [
    'Android gallery, QR',
    { type: 256, data: 'Site', raw: 'https://a.example/b' },
    'https://a.example/b',
  ],
  ['Android, nothing', { type: 'qr', data: 'null', raw: 'null' }, undefined],
  ['iOS, nothing', { type: 'qr', data: null }, undefined],
])('%s', (_, event, text) => {
  expect(identify(toRead(event))?.text).toBe(text);
});
