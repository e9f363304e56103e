import { memo, useState, type ReactElement } from 'react';
import type { Style } from '../../../core/taxonomy';
import { IconAction } from '../../components/IconAction';
import { Overlay } from '../../components/Overlay';
import { Pill } from '../../components/Pill';
import { StyleList } from '../../components/preferences/StyleList';
import { Sheet } from '../../components/Sheet';
import { STYLE_LABELS } from '../../utils/format/labels';
import { useCompact } from '../../utils/theme/useCompact';

interface Props {
  style: Style;
  onChange: (style: Style) => void;
}

/** On a narrower screen the longest name would cut the words of the switch. */
const FITS_BESIDE_SWITCH = 375;

export const StyleChip = memo(function StyleChip({ style, onChange }: Props): ReactElement {
  const [choosing, setChoosing] = useState(false);
  const compact = useCompact(FITS_BESIDE_SWITCH);
  const { name } = STYLE_LABELS[style];
  const choose = (chosen: Style) => {
    onChange(chosen);
    setChoosing(false);
  };
  return (
    <>
      {compact ? (
        <IconAction icon="tune-variant" label={`Style: ${name}`} onPress={() => setChoosing(true)} />
      ) : (
        <Pill label={name} name={`Style: ${name}`} onPress={() => setChoosing(true)} />
      )}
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
