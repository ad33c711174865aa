import type { ComponentProps } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';

/** FlashList's cell. Its size can be reported after the list has shrunk, and FlashList then throws. */
export function ListCell({ onLayout, ...props }: ComponentProps<typeof View>) {
  function report(event: LayoutChangeEvent) {
    try {
      onLayout?.(event);
    } catch (error) {
      if (!String(error).includes('index out of bounds')) throw error;
    }
  }
  return <View {...props} onLayout={report} />;
}
