import { useState, type ReactElement } from 'react';
import { amountSchema } from '../../../core/api/common';
import { Action } from '../../components/controls/Action';
import { Field } from '../../components/controls/Field';
import { Sheet } from '../../components/overlays/Sheet';
import { parseAmount } from '../../utils/format/money';

interface Props {
  total: number;
  currency: string;
  onSave: (total: number) => void;
  onClose: () => void;
}

/** For a total between the slider's stops, or past its end. */
export function TotalSheet({ total, currency, onSave, onClose }: Props): ReactElement {
  const [text, setText] = useState(String(total));
  const [error, setError] = useState<string>();
  const save = () => {
    const amount = parseAmount(text);
    if (!(amount > 0)) return setError('Enter an amount above 0, such as 150');
    const refused = amountSchema.safeParse(amount).error?.issues[0]?.message;
    if (refused) return setError(refused);
    onSave(amount);
    onClose();
  };
  return (
    <Sheet title="The whole look" onClose={onClose} footer={<Action label="Fit the look" onPress={save} />}>
      <Field
        label="Most to spend in total"
        unit={currency}
        inputMode="decimal"
        returnKeyType="done"
        autoFocus
        selectTextOnFocus
        value={text}
        error={error}
        onChangeText={(typed) => {
          setText(typed);
          setError(undefined);
        }}
        onSubmitEditing={save}
      />
    </Sheet>
  );
}
