import upperFirst from 'lodash/upperFirst';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Correction } from '../../../core/api/pointing';
import type { Item } from '../../../core/api/scans';
import { SWATCHES, type Colour } from '../../../core/colours';
import { aspectsOf, CUTS, type Aspect, type Cut } from '../../../core/cut';
import { cutLabel } from '../../utils/format/labels';
import { ChoiceChip } from '../controls/ChoiceChip';
import { useScanChange } from '../look/useScanChange';
import { useNotice } from '../feedback/Notices';
import { Overlay } from '../overlays/Overlay';
import { RadioList } from '../controls/RadioList';
import { Sheet } from '../overlays/Sheet';
import { ColourSwatches } from './ColourSwatches';

interface Props extends Pick<Item, 'category' | 'kind' | 'colour' | 'cut'> {
  scanId: string;
  itemId: string;
}

type Steered = 'colour' | Aspect;

/** An item's colour and cut. One tap and one choice ask for the same piece in another. */
export const CutChips = memo(function CutChips({
  scanId,
  itemId,
  colour: own,
  cut,
  ...item
}: Props): ReactElement {
  const notify = useNotice();
  const change = useScanChange(scanId);
  // What is being searched for. Its chip shows it at once.
  const [asked, setAsked] = useState<Correction>();
  const [choosing, setChoosing] = useState<Steered>();
  const close = () => setChoosing(undefined);
  const aspects = aspectsOf(item);
  const shown = { colour: own, ...cut, ...asked };
  const swatch: string | undefined = SWATCHES[shown.colour as Colour];

  async function choose(name: Steered, value: Colour | Cut[Aspect]): Promise<void> {
    close();
    if (value === shown[name]) return;
    const correction = { [name]: value };
    setAsked(correction);
    const outcome = await change.run({ itemId, correction });
    setAsked(undefined);
    if (!outcome.ok) notify({ message: `Couldn't change that. ${outcome.failure.message}` });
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
});

const styles = StyleSheet.create({ row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 } });
