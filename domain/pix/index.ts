export { toBankCity, toBankName } from './bankText';
export { buildPixCode } from './buildCode';
export { namesTwoPeople, withPastedCode } from './holder';
export { formatPixKey, kindOfPixKey } from './key';
export { parsePixCode } from './parseCode';
export { parsePixKey, unconfirmedPhoneIn } from './parseKey';
