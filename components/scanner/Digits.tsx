import { Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Txt } from '../ui/Txt';

/** The code that was read, large enough to compare with the box. */
export const Digits = ({ barcode }: { barcode: string }) => (
  <Row>
    <Icon name="barcode-outline" size={24} tone="success" />
    <Txt kind="strong" selectable>
      {barcode}
    </Txt>
  </Row>
);
