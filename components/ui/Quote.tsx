import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { themedStyles } from '@/hooks/usePalette';
import { radius, space } from '@/theme/metrics';
import { Txt } from './Txt';

/** Text that is about to be sent or copied. It can be selected, in case copying is refused. */
export function Quote(props: ComponentProps<typeof Txt>) {
  return (
    <View style={useStyles().quote}>
      <Txt kind="note" selectable {...props} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  quote: { padding: space.cardGap, borderRadius: radius.field, backgroundColor: colors.tile },
}));
