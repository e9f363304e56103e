import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, TOUCH } from '../../utils/theme/scales';
import { IconAction } from '../controls/IconAction';
import { Type } from './Type';

interface Props {
  title?: string;
  /** Icon actions, at the right. */
  children?: ReactNode;
}

export function TopBar({ title, children }: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      <IconAction icon="arrow-left" label="Back" onPress={() => navigation.goBack()} />
      <View style={styles.title}>
        {title ? (
          <Type role="heading" variant="label" centred numberOfLines={1}>
            {title}
          </Type>
        ) : null}
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: space.huge, flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.s },
  title: { flex: 1 },
  actions: { minWidth: TOUCH, flexDirection: 'row' },
});
