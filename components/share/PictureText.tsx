import type { ComponentProps } from 'react';
import { Txt } from '../ui/Txt';

type Props = Omit<ComponentProps<typeof Txt>, 'children'> & { text: string | undefined };

/** Text in a shared picture, untouched by the phone's text size. Blank, it takes no room. */
export function PictureText({ text, ...rest }: Props) {
  if (!text) return null;
  return (
    <Txt kind="caption" allowFontScaling={false} {...rest}>
      {text}
    </Txt>
  );
}
