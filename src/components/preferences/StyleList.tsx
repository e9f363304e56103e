import type { ReactElement } from 'react';
import { STYLES, type Style } from '../../../core/taxonomy';
import { STYLE_LABELS } from '../../utils/format/labels';
import { RadioList } from '../controls/RadioList';

interface Props {
  value: Style;
  onChange: (style: Style) => void;
}

export function StyleList(props: Props): ReactElement {
  return (
    <RadioList label="Shopping style" options={STYLES} describe={(style) => STYLE_LABELS[style]} {...props} />
  );
}
