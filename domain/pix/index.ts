export { toBankCity, toBankName } from './bankText';
export { buildPixCode } from './buildCode';
export { formatPixKey, kindOfPixKey, type PixKey, type PixKeyKind } from './key';
export { parsePixCode, type PixCodeRefusal } from './parseCode';
export { parsePixKey, type PixKeyRefusal } from './parseKey';
