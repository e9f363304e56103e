import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { radius, space, typeScale } from '../../utils/theme/scales';
import { themedStyles, usePalette } from '../../utils/theme/themedStyles';
import { ErrorText } from '../feedback/ErrorText';
import { Type } from '../layout/Type';

interface Props extends TextInputProps {
  label: string;
  /** Stands after the typed text, as a currency does. */
  unit?: string;
  error?: string;
}

export function Field({ label, unit, error, ...input }: Props): ReactElement {
  const styles = useStyles();
  const { quiet, accent } = usePalette();
  const [focused, setFocused] = useState(false);
  return (
    <View style={styles.field}>
      <Type aria-hidden variant="small" tone="quiet">
        {label}
      </Type>
      <View style={[styles.frame, focused && styles.focused, error !== undefined && styles.wrong]}>
        <TextInput
          aria-label={label}
          placeholderTextColor={quiet}
          selectionColor={accent}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[styles.input, input.multiline && styles.lines]}
          {...input}
        />
        {unit ? (
          <Type variant="label" tone="quiet" style={styles.unit}>
            {unit}
          </Type>
        ) : null}
      </View>
      <ErrorText message={error} />
    </View>
  );
}

const useStyles = themedStyles((colours) =>
  StyleSheet.create({
    field: { gap: space.xs },
    frame: {
      flexDirection: 'row',
      alignItems: 'center',
      borderWidth: 1,
      borderColor: colours.edge,
      borderRadius: radius.sharp,
      backgroundColor: colours.raised,
    },
    focused: { borderColor: colours.accent, boxShadow: `0 0 0 1px ${colours.accent}` },
    wrong: { borderColor: colours.error, boxShadow: `0 0 0 1px ${colours.error}` },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: space.huge,
      padding: space.m,
      fontSize: typeScale.body.fontSize,
      color: colours.ink,
    },
    lines: { minHeight: 76, textAlignVertical: 'top' },
    unit: { paddingRight: space.m },
  }),
);
