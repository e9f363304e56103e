import { memo, useState, type ReactElement } from 'react';
import type { Style } from '../../../core/taxonomy';
import { ChoiceChip } from '../../components/controls/ChoiceChip';
import { Overlay } from '../../components/overlays/Overlay';
import { StyleList } from '../../components/preferences/StyleList';
import { Sheet } from '../../components/overlays/Sheet';
import { STYLE_LABELS } from '../../utils/format/labels';

interface Props {
  style: Style;
  onChange: (style: Style) => void;
}

export const StyleChip = memo(function StyleChip({ style, onChange }: Props): ReactElement {
  const [choosing, setChoosing] = useState(false);
  const { name } = STYLE_LABELS[style];
  const choose = (chosen: Style) => {
    onChange(chosen);
    setChoosing(false);
  };
  return (
    <>
      <ChoiceChip name="Style" value={name} onPress={() => setChoosing(true)} />
      {choosing && (
        <Overlay>
          <Sheet title="Style for this scan" onClose={() => setChoosing(false)}>
            <StyleList value={style} onChange={choose} />
          </Sheet>
        </Overlay>
      )}
    </>
  );
});
