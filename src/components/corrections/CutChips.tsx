import upperFirst from 'lodash/upperFirst';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Correction } from '../../../core/api/pointing';
import type { Item } from '../../../core/api/scans';
import { SWATCHES, type Colour } from '../../../core/colours';
import { aspectsOf, CUTS, type Aspect, type Cut } from '../../../core/cut';
import { cutLabel } from '../../utils/format/labels';
import { ChoiceChip } from '../ChoiceChip';
import { Overlay } from '../Overlay';
import { RadioList } from '../RadioList';
import { Sheet } from '../Sheet';
import { ColourSwatches } from './ColourSwatches';

interface Props {
  item: Pick<Item, 'category' | 'kind' | 'colour' | 'cut'>;
  /** What is being searched for. Its chip shows it at once. */
  asked: Correction | undefined;
  onChange: (correction: Correction) => void;
}

type Steered = 'colour' | Aspect;

/** An item's colour and cut. One tap and one choice ask for the same piece in another. */
export function CutChips({ item, asked, onChange }: Props): ReactElement {
  const [choosing, setChoosing] = useState<Steered>();
  const close = () => setChoosing(undefined);
  const aspects = aspectsOf(item);
  const shown = { colour: item.colour, ...item.cut, ...asked };
  const swatch: string | undefined = SWATCHES[shown.colour as Colour];

  function choose(name: Steered, value: Colour | Cut[Aspect]): void {
    close();
    if (value !== shown[name]) onChange({ [name]: value });
  }
  const chip = (name: Steered) => ({
    name: upperFirst(name),
    searching: asked?.[name] !== undefined,
    disabled: asked !== undefined,
    onPress: () => setChoosing(name),
  });

  return (
    <View style={styles.row}>
      <ChoiceChip
        {...chip('colour')}
        value={upperFirst(shown.colour) || undefined}
        swatch={swatch}
        wordless={Boolean(swatch) && aspects.length > 2}
      />
      {aspects.map((aspect) => {
        const value = shown[aspect];
        return <ChoiceChip key={aspect} {...chip(aspect)} value={value && cutLabel(aspect, value).name} />;
      })}
      {choosing && (
        <Overlay>
          <Sheet
            title={choosing === 'sleeves' ? 'With other sleeves' : `In another ${choosing}`}
            onClose={close}
          >
            {choosing === 'colour' ? (
              <ColourSwatches value={shown.colour} onChange={(colour) => choose('colour', colour)} />
            ) : (
              <RadioList<NonNullable<Cut[Aspect]>>
                label={upperFirst(choosing)}
                options={CUTS[choosing]}
                describe={(value) => cutLabel(choosing, value)}
                value={shown[choosing]}
                onChange={(value) => choose(choosing, value)}
              />
            )}
          </Sheet>
        </Overlay>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 } });
