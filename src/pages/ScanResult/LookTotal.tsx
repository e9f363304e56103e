import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { priceOfLook } from '../../../core/look';
import { BigPrice } from '../../components/look/BigPrice';
import { Tappable } from '../../components/Tappable';
import { Type } from '../../components/Type';
import type { ScanResult } from '../../utils/store/useScanResult';

/** What the picks cost together. It opens Your look. */
export function LookTotal({ result, width }: { result: ScanResult; width: number }): ReactElement | null {
  const navigation = useNavigation();
  const { scanId, look, items } = result;
  if (look.picks.length === 0) return null;
  return (
    <Tappable onPress={() => navigation.navigate('YourLook', { scanId })}>
      <Type variant="label" tone="quiet">
        The look
      </Type>
      <BigPrice price={priceOfLook(look)} variant="title" width={width} />
      {look.picks.length < items.length && (
        <Type variant="fine" tone="quiet">{`for ${look.picks.length} of ${items.length} pieces`}</Type>
      )}
      <Type variant="fine" tone="accent" style={styles.link}>
        See it together
      </Type>
    </Tappable>
  );
}

const styles = StyleSheet.create({ link: { fontWeight: '600', textDecorationLine: 'underline' } });
