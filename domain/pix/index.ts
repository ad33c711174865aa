export { toBankCity, toBankName } from './bankText';
export { buildPixCode } from './buildCode';
export { formatPixKey, kindOfPixKey } from './key';
export { parsePixCode } from './parseCode';
export { parsePixKey } from './parseKey';
